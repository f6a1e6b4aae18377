import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { AndroidDatePicker, IosDatePicker } from "./date-picker";

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: "DateTimePicker",
  DateTimePickerAndroid: { open: jest.fn() },
}));

const LATE_EVENING = new Date("2027-01-11T23:30:00");
const props = {
  initialDate: "2027-01-12",
  maximum: "2027-01-12",
  onSelect: jest.fn(),
  onDismiss: jest.fn(),
};
const getDialogOptions = () => jest.mocked(DateTimePickerAndroid.open).mock.calls[0]![0];

describe("AndroidDatePicker", () => {
  it("opens once, even when a callback changes identity", () => {
    render(<AndroidDatePicker {...props} />);

    screen.rerender(<AndroidDatePicker {...props} onSelect={jest.fn()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it("reports the selection as a local calendar date", () => {
    render(<AndroidDatePicker {...props} />);

    getDialogOptions().onValueChange!({} as any, LATE_EVENING);

    expect(props.onSelect).toHaveBeenCalledWith("2027-01-11");
  });

  it("selects nothing on dismissal", () => {
    render(<AndroidDatePicker {...props} />);

    getDialogOptions().onDismiss!();

    expect(props.onDismiss).toHaveBeenCalledTimes(1);
    expect(props.onSelect).not.toHaveBeenCalled();
  });
});

describe("IosDatePicker", () => {
  it("confirms the initial date when the wheels have not moved", () => {
    render(<IosDatePicker {...props} />);

    fireEvent.press(screen.getByText("Set date"));

    expect(props.onSelect).toHaveBeenCalledWith("2027-01-12");
  });

  it("confirms the date on the wheels as a local calendar date", () => {
    render(<IosDatePicker {...props} />);
    fireEvent(screen.UNSAFE_getByType("DateTimePicker" as any), "valueChange", {}, LATE_EVENING);

    fireEvent.press(screen.getByText("Set date"));

    expect(props.onSelect).toHaveBeenCalledWith("2027-01-11");
  });
});
