/** When the system alerts for a timer. iOS would round down to the second, which is early. */
export const alertTime = (endsAt: number): number => Math.ceil(endsAt / 1000) * 1000;
