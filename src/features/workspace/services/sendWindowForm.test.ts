import {getSendWindowFormValues, sendWindowFormSchema} from './sendWindowForm';

it.each([
  {startMinute: 510, endMinute: 1200},
  {startMinute: 480, endMinute: 1440},
  {startMinute: 0, endMinute: 1440},
])('round-trips the window $startMinute to $endMinute', sendWindow => {
  expect(sendWindowFormSchema.parse(getSendWindowFormValues(sendWindow))).toEqual(sendWindow);
});
