import { useNavigation } from "@react-navigation/native";
import { selectionAsync } from "expo-haptics";
import { Pressable } from "react-native-gesture-handler";

import type { Expense } from "@/src/domain/expenses/expense";
import type { Settings } from "@/src/domain/settings";
import { useExpenseSelection } from "@/src/hooks/useExpenseSelection";
import { pressedStyle } from "@/src/theme/metrics";
import { createThemedStyles } from "@/src/theme/theme";

import { ExpenseRow } from "./ExpenseRow";
import { ExpenseTile } from "./ExpenseTile";

interface ExpenseCellProps {
  expense: Expense;
  layout: Settings["expenseLayout"];
}

/** A row or tile that opens on a tap, and selects on a long press or in select mode. */
export function ExpenseCell({ expense, layout }: ExpenseCellProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  // Undefined outside select mode. Each cell subscribes to its own id, so a tap renders one cell.
  const isChecked = useExpenseSelection(({ selectedIds }) => selectedIds?.has(expense.id));
  const selectIds = useExpenseSelection((selection) => selection.selectIds);
  const deselectIds = useExpenseSelection((selection) => selection.deselectIds);

  function handlePress() {
    if (isChecked === undefined) navigation.navigate("ExpenseDetail", { expenseId: expense.id });
    else if (isChecked) deselectIds([expense.id]);
    else selectIds([expense.id]);
  }

  function handleLongPress() {
    void selectionAsync();
    selectIds([expense.id]);
  }

  return (
    <Pressable
      role={isChecked === undefined ? "button" : "checkbox"}
      aria-checked={isChecked}
      // The library's native button does not translate aria props as `View` does.
      accessibilityState={{ checked: isChecked }}
      onPress={handlePress}
      onLongPress={handleLongPress}
      style={({ pressed }) =>
        layout === "grid" ? pressed && pressedStyle : (pressed || isChecked) && styles.highlighted
      }
    >
      {layout === "grid" ? (
        <ExpenseTile expense={expense} isChecked={isChecked} />
      ) : (
        <ExpenseRow expense={expense} isChecked={isChecked} isYearHidden />
      )}
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  highlighted: { backgroundColor: colors.surfaceAccent },
}));
