import createRetry from "./createRetry";

const task = jest.fn();

beforeEach(() => {
  task.mockClear();
  jest.useFakeTimers();
  jest.spyOn(Math, "random").mockReturnValue(1);
});

afterEach(() => {
  Math.random.mockRestore();
  jest.useRealTimers();
});

const secondsAfterFailure = (retry) => {
  const start = Date.now();
  retry.later();
  jest.advanceTimersToNextTimer();
  return (Date.now() - start) / 1000;
};

test("the wait doubles up to its limit, and a success makes it short again", () => {
  const retry = createRetry(task);
  const waits = Array.from({ length: 6 }, () => secondsAfterFailure(retry));
  expect(waits).toEqual([2, 4, 8, 16, 30, 30]);
  expect(task).toHaveBeenCalledTimes(6);
  retry.reset();
  expect(secondsAfterFailure(retry)).toBe(2);
});

test("further failures neither add to the try that is due nor put it off", () => {
  const retry = createRetry(task);
  retry.later();
  expect(secondsAfterFailure(retry)).toBe(2);
  jest.runAllTimers();
  expect(task).toHaveBeenCalledTimes(1);
});

test("a cancelled try is not made, but its failure still counts", () => {
  const retry = createRetry(task);
  retry.later();
  retry.cancel();
  expect(secondsAfterFailure(retry)).toBe(4);
  expect(task).toHaveBeenCalledTimes(1);
});

test("once stopped, a late failure starts nothing", () => {
  const retry = createRetry(task);
  retry.later();
  retry.stop();
  retry.later();
  jest.runAllTimers();
  expect(task).not.toHaveBeenCalled();
});
