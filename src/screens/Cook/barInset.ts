/** Behind a control in the app bar. It darkens the green of either theme. */
export const BAR_INSET = 'rgba(0, 0, 0, 0.24)';
