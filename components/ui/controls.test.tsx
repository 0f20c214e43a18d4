import { act, fireEvent, screen } from "@testing-library/react-native";

import { ApiError, setServerReachable } from "@/lib/api";
import { chooseDateTime, chooseSelectValue } from "@/test/pickers";
import { renderScreen } from "@/test/render";

import { Button } from "./button";
import { DateTimeField } from "./date-time-field";
import { QueryState } from "./query-state";
import { Screen } from "./screen";
import { Select } from "./select";
import { Text } from "./text";
import { showToast } from "./toast";

it("ignores presses on a loading button", async () => {
  const onPress = jest.fn();
  await renderScreen(<Button label="Save" isLoading onPress={onPress} />);

  fireEvent.press(screen.getByRole("button", { name: "Save" }));

  expect(onPress).not.toHaveBeenCalled();
});

it("reports the option chosen in a select", async () => {
  const onChange = jest.fn();
  const options = [
    { value: "main", label: "Main" },
    { value: "spring", label: "Spring mailer" },
  ];
  await renderScreen(<Select label="From" options={options} value="main" onChange={onChange} />);

  chooseSelectValue("From", "spring");

  expect(onChange).toHaveBeenCalledWith("spring");
});

it("reports a picked time in the API's format", async () => {
  const onChange = jest.fn();
  await renderScreen(<DateTimeField label="Opens" mode="time" value="09:00" onChange={onChange} />);

  chooseDateTime("Opens", new Date(2027, 0, 4, 17, 30));

  expect(onChange).toHaveBeenCalledWith("17:30");
});

it("shows the offline banner on a screen while the server is unreachable", async () => {
  await renderScreen(<Screen />);

  act(() => setServerReachable(false));

  expect(screen.getByText("No connection")).toBeOnTheScreen();
});

it("removes a toast after its timeout", async () => {
  await renderScreen(<Screen />);
  act(() => showToast("Saved"));
  expect(screen.getByText("Saved")).toBeOnTheScreen();

  act(() => jest.advanceTimersByTime(5_000));

  expect(screen.queryByText("Saved")).toBeNull();
});

describe("QueryState", () => {
  const error = new ApiError("server_error", "HTTP 500", 500);
  const renderData = (data: string): React.ReactNode => <Text>{data}</Text>;

  it("prefers cached data to an error", async () => {
    const query = { data: "Cached", error, refetch: jest.fn() };

    await renderScreen(<QueryState query={query}>{renderData}</QueryState>);

    expect(screen.getByText("Cached")).toBeOnTheScreen();
  });

  it("refetches on Retry", async () => {
    const query = { data: undefined, error, refetch: jest.fn() };
    await renderScreen(<QueryState query={query}>{renderData}</QueryState>);

    fireEvent.press(screen.getByRole("button", { name: "Retry" }));

    expect(query.refetch).toHaveBeenCalledTimes(1);
  });
});
