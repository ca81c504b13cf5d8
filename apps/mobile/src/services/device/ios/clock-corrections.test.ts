import { buildWorkPlan, FakeIphone } from '../../../../test/fakes/ios/fake-iphone';

const SUNDAY_NIGHT = '2027-01-17T22:00';

async function setClockForward(dateTime: string) {
  const phone = new FakeIphone(SUNDAY_NIGHT);
  await phone.openApp([buildWorkPlan()]);
  phone.clock.setTime(dateTime);
  await phone.openApp([buildWorkPlan()]);
  return phone;
}

/** Corrects the clock and runs the refill task, without JavaScript. */
function correctClock(phone: FakeIphone) {
  phone.clock.setTime(SUNDAY_NIGHT);
  phone.binding.model.refillWindow();
  phone.alarmKit.alertLog.length = 0;
}

describe('after the clock is set forward and back, Swift alone', () => {
  test('re-arms the ring that was tried', async () => {
    const phone = await setClockForward('2027-01-18T06:29');
    phone.runUntil('2027-01-18T06:31');
    await phone.openApp([buildWorkPlan()]);

    correctClock(phone);
    phone.runUntil('2027-01-18T12:00');

    expect(phone.alarmKit.alertLog).toEqual(['2027-01-18T06:30 Work']);
  });

  test('re-arms the rings of the dates that were jumped over', async () => {
    const phone = await setClockForward('2027-01-26T06:29');

    correctClock(phone);
    phone.runUntil('2027-01-19T12:00');

    expect(phone.alarmKit.alertLog).toEqual(['2027-01-18T06:30 Work', '2027-01-19T06:30 Work']);
  });

  test('arms a snooze although the snooze of the tried ring is still pending', async () => {
    const phone = await setClockForward('2027-01-19T06:29');
    phone.clock.advanceTo('2027-01-19T06:30');
    phone.tapSnooze();
    correctClock(phone);
    phone.clock.advanceTo('2027-01-18T06:30');

    phone.tapSnooze();
    phone.runUntil('2027-01-18T12:00');

    expect(phone.alarmKit.alertLog).toEqual(['2027-01-18T06:30 Work', '2027-01-18T06:39 Work']);
  });
});
