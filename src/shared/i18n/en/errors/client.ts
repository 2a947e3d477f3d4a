/** Failures that originate on the device. Each key is an AppErrorCode. */
export const clientErrors = {
  offline: 'Can’t reach Dialtide. Check your connection and try again.',
  timeout: 'That’s taking too long. Check your connection and try again.',
  unknown: 'Something went wrong. Please try again.',
};
