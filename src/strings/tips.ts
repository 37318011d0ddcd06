export const tips = {
  title: 'Leave a tip',
  why: 'Home Guide is free for everyone. A tip says thank you to the people who make it. It does not unlock anything.',
  loading: 'Asking the store for prices…',
  unavailable: 'We could not reach the store. Check your connection, then try again.',
  tryAgain: 'Try again',
  small: 'Small tip, {{price}}',
  medium: 'Medium tip, {{price}}',
  large: 'Large tip, {{price}}',
  thanks: 'Thank you for your tip. It is very kind.',
  pending:
    'Your tip is waiting for the store to approve it. There is nothing more to do. It will finish by itself.',
  unfinished:
    'A tip that you started is not finished. If the store approves it, it will finish by itself.',
  failed: 'The tip did not go through. You can try again later.',
  last: 'Your last tip was on {{when, day}}.',
  noStore: 'Tips are only in the phone app. Everything here is free.',
} as const;
