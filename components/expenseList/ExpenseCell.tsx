import { useNavigation } from "@react-navigation/native";
import { selectionAsync } from "expo-haptics";
import { useState } from "react";
import { Pressable } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import type { Expense } from "@/src/domain/expenses/expense";
import type { Settings } from "@/src/domain/settings";
import { useExpenseSelection } from "@/src/hooks/expenses/useExpenseSelection";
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
  // Keeps the release after a long press from also counting as a tap.
  const [wasLongPress, setWasLongPress] = useState(false);

  function handlePress() {
    if (wasLongPress) setWasLongPress(false);
    else if (isChecked === undefined) {
      navigation.navigate("ExpenseDetail", { expenseId: expense.id });
    } else if (isChecked) deselectIds([expense.id]);
    else selectIds([expense.id]);
  }

  const longPress = Gesture.LongPress()
    .runOnJS(true)
    .onStart(() => {
      void selectionAsync();
      setWasLongPress(true);
      selectIds([expense.id]);
    });

  return (
    <GestureDetector gesture={longPress} touchAction="pan-y">
      <Pressable
        role={isChecked === undefined ? "button" : "checkbox"}
        aria-checked={isChecked}
        onPressIn={() => setWasLongPress(false)}
        onPress={handlePress}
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
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  highlighted: { backgroundColor: colors.surfaceAccent },
}));
