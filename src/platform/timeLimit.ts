/** The work itself goes on after its time is up. */
export function withTimeLimit<Result>(
  work: Promise<Result>,
  milliseconds: number,
): Promise<Result | 'timedOut'> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve('timedOut'), milliseconds);
    work.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}
