import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import {combineResults, useSendCommand} from '@core/data';
import type {RouteProps} from '@core/registry';
import {usePhoneNumbers, useWorkspace} from '@core/workspace';
import {
  ALWAYS_OPEN_HOURS,
  businessHoursSchema,
  formatPhone,
  getLocalDate,
  listVoiceNumbers,
  WEEKDAYS,
  type PhoneNumber,
  type TargetDirectory,
} from '@domain';
import {FormTargetPicker, useTargetDirectory} from '@features/routeTargets';
import {ErrorView, ListGroup, ListSkeleton, useToast} from '@shared/components';
import {
  FormMultiOptionPicker,
  FormScreen,
  FormScreenFallback,
  useFormField,
  useSchemaForm,
} from '@shared/forms';
import {useNow} from '@shared/hooks';

import {ClosedNowSwitch} from '../components/ClosedNowRow';
import {HolidaySection} from '../components/HolidaySection';
import {ScheduleSection} from '../components/ScheduleSection';
import {formatBusinessHours} from '../formatBusinessHours';

const hoursFormSchema = businessHoursSchema.extend({otherNumberIds: z.array(z.string())});

interface BusinessHoursFormProps {
  number: PhoneNumber;
  numbers: PhoneNumber[];
  directory: TargetDirectory;
}

function BusinessHoursForm({number, numbers, directory}: BusinessHoursFormProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const sendCommand = useSendCommand();
  const today = getLocalDate(useNow(), useWorkspace().timezone);
  const hours = number.businessHours ?? ALWAYS_OPEN_HOURS;
  const upcomingHolidays = hours.holidays.filter(({date}) => date >= today);
  const otherNumbers = listVoiceNumbers(numbers).filter(({id}) => id !== number.id);

  const {control, ...form} = useSchemaForm({
    schema: hoursFormSchema,
    defaultValues: {...hours, holidays: upcomingHolidays, otherNumberIds: []},
    onSubmit: async ({otherNumberIds, ...businessHours}) => {
      const numberIds = [number.id, ...otherNumberIds];
      await sendCommand('setBusinessHours', {numberIds, businessHours});
      toast.showSuccess(t('businessHours.saved'));
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      form={form}
      title={t('businessHours.title')}
      subtitle={formatPhone(number.e164)}
      submitLabel={t('common.save')}>
      <ListGroup>
        <ClosedNowSwitch {...useFormField(control, 'isClosedNow')} />
        <FormTargetPicker
          control={control}
          name="closedTarget"
          label={t('businessHours.closedTarget')}
          hint={t('businessHours.closedTargetHint')}
          directory={directory}
        />
      </ListGroup>
      <ScheduleSection {...useFormField(control, 'intervals')} />
      <HolidaySection {...useFormField(control, 'holidays')} minDate={today} />
      {otherNumbers.length > 0 && (
        <ListGroup>
          <FormMultiOptionPicker
            control={control}
            name="otherNumberIds"
            variant="row"
            icon="content-copy"
            tone="neutral"
            label={t('businessHours.copyToNumbers')}
            placeholder={t('businessHours.noOtherNumbers')}
            options={otherNumbers.map(({id, e164, businessHours}) => ({
              value: id,
              label: formatPhone(e164),
              description: formatBusinessHours(businessHours, directory),
            }))}
          />
        </ListGroup>
      )}
    </FormScreen>
  );
}

export function BusinessHoursEditorScreen({route}: RouteProps<'BusinessHoursEditor'>) {
  const {t} = useTranslation();
  const query = combineResults({numbers: usePhoneNumbers(), directory: useTargetDirectory()});
  const number = query.data?.numbers.find(({id}) => id === route.params.numberId);
  if (query.data && number) {
    return <BusinessHoursForm {...query.data} number={number} />;
  }
  const skeleton = (
    <>
      <ListSkeleton rowCount={2} />
      <ListSkeleton rowCount={WEEKDAYS.length} leading="none" />
    </>
  );
  return (
    <FormScreenFallback title={t('businessHours.title')} query={query} skeleton={skeleton}>
      <ErrorView error={{code: 'notFound'}} />
    </FormScreenFallback>
  );
}
