/** A time such as "08:30" on a day of January 2030, in the time zone that the tests run in. */
export const localTime = (time, day = 15) => new Date(`2030-01-${day}T${time}-05:00`);

/** Stops the wall clock. The function that it gives moves the clock on by so many seconds. */
export const stopClock = async (page, start = localTime('19:00')) => {
  let now = start.getTime();
  await page.clock.setFixedTime(now);
  return (seconds) => page.clock.setFixedTime((now += seconds * 1000));
};
