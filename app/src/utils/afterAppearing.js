// A stack starts to slide a screen in two frames after mounting it, and a sheet takes as many again
// to find its place. Work begun sooner holds them up.
const FRAMES_TO_APPEAR = 6;

/** Calls `work` once what has just been mounted is on show. Gives the function that cancels it. */
const afterAppearing = (work) => {
  let request;
  const wait = (frames) => {
    if (frames === 0) work();
    else request = requestAnimationFrame(() => wait(frames - 1));
  };
  wait(FRAMES_TO_APPEAR);
  return () => cancelAnimationFrame(request);
};

export default afterAppearing;
