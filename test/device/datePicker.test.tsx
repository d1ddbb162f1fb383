import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { render } from "@testing-library/react-native";

import { deviceDatePicker } from "@/src/services/device/datePicker";

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

/** Shows the platform's picker and returns the options that the library received. */
function showPicker(props) {
  if (deviceDatePicker.type === "dialog") {
    deviceDatePicker.open(props);
    return DateTimePickerAndroid.open.mock.lastCall[0];
  }
  render(<deviceDatePicker.View {...props} />);
  return DateTimePicker.mock.lastCall[0];
}

test("the picker is given the day as UTC noon", () => {
  expect(showPicker({ day: "2026-04-01" })).toMatchObject({
    value: new Date("2026-04-01T12:00:00Z"),
    timeZoneName: "UTC",
  });
});

test("the chosen day is read in UTC", () => {
  const onChange = jest.fn();

  showPicker({ day: "2026-04-01", onChange }).onValueChange({}, new Date("2026-04-30T23:30:00Z"));

  expect(onChange).toHaveBeenCalledWith("2026-04-30");
});
