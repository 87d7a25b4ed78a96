import createSignal from "../utils/createSignal";
import { whileInFront } from "./api/foreground";

// One ticking clock, because a long timer stands still while an Android phone sleeps.

const ticks = createSignal();

export const subscribeToClock = ticks.subscribe;

export const runClock = () =>
  whileInFront(() => {
    const timer = setInterval(ticks.emit, 1000);
    ticks.emit();
    return () => clearInterval(timer);
  });
