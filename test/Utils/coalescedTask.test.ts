import { createCoalescedTask } from '@Utils/coalescedTask';

it('runs once for all requests made before the run starts', async () => {
  const task = jest.fn(async () => {});
  const { requestRun } = createCoalescedTask(task);

  await Promise.all([requestRun(), requestRun(), requestRun()]);

  expect(task).toHaveBeenCalledTimes(1);
});

it('runs again, without overlap, for a request made during a run', async () => {
  const events: string[] = [];
  let secondRun;
  const { requestRun } = createCoalescedTask(async () => {
    events.push('start');
    secondRun ??= requestRun();
    await Promise.resolve();
    events.push('end');
  });

  await requestRun();
  await secondRun;

  expect(events).toEqual(['start', 'end', 'start', 'end']);
});
