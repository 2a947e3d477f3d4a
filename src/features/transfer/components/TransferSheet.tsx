import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useCommand} from '@core/data';
import {transferTargetSchema, type Call, type TransferTarget} from '@domain';
import {
  Button,
  Column,
  EmptyView,
  ErrorBanner,
  OptionList,
  QueryView,
  RowsSkeleton,
  SegmentedControl,
  Sheet,
  useToast,
} from '@shared/components';
import {spacing} from '@shared/theme';

import {useTransferOptions} from '../hooks/useTransferOptions';

const TARGET_TYPES = transferTargetSchema.shape.type.options;

interface TransferSheetProps {
  call: Call;
  isOpen: boolean;
  onClose: () => void;
}

export function TransferSheet({call, isOpen, onClose}: TransferSheetProps) {
  const {t} = useTranslation();
  const {showSuccess} = useToast();
  const transfer = useCommand('transferCall', {errorDisplay: 'inline'});
  const [type, setType] = useState<TransferTarget['type']>('user');
  const [targetId, setTargetId] = useState<string | null>(null);
  const query = useTransferOptions(type, isOpen);
  // A user who stops being available is deselected.
  const target = query.data?.find(({value, isDisabled}) => value === targetId && !isDisabled);
  const hintKey = type === 'user' && call.queueName === null ? 'userWithoutQueue' : type;

  function selectTarget(id: string) {
    transfer.clearError();
    setTargetId(id);
  }

  async function transferCall() {
    if (!target) {
      return;
    }
    if ((await transfer.execute({callId: call.id, target: {type, id: target.value}})).isSuccess) {
      onClose();
      showSuccess(t('transfer.done', {name: target.label}));
    }
  }

  const footer = (
    <>
      <ErrorBanner error={transfer.error} />
      <Button
        icon="phone-forward"
        label={target ? t('transfer.submit', {name: target.label}) : t(`transfer.choose.${type}`)}
        isDisabled={!target}
        isLoading={transfer.isPending}
        onPress={transferCall}
      />
    </>
  );
  const emptyView = (
    <EmptyView
      illustration={type === 'user' ? 'team' : 'queue'}
      title={t(`transfer.empty.${type}.title`)}
      message={t(`transfer.empty.${type}.message`)}
      isCompact
    />
  );

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('transfer.title')}
      subtitle={t(`transfer.hints.${hintKey}`, {queueName: call.queueName ?? ''})}
      layout="fixed"
      footer={footer}>
      <View style={styles.toolbar}>
        <SegmentedControl
          label={t('transfer.title')}
          options={TARGET_TYPES.map(value => ({value, label: t(`transfer.targetTypes.${value}`)}))}
          value={type}
          onChange={setType}
        />
      </View>
      <QueryView
        query={query}
        skeleton={
          <Column padding="lg">
            <RowsSkeleton rowCount={3} leading="avatar" />
          </Column>
        }
        empty={emptyView}
        isCompact>
        {options => (
          <OptionList
            key={type}
            role="radio"
            options={options}
            selectedValues={[target?.value ?? null]}
            onPressOption={selectTarget}
          />
        )}
      </QueryView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  toolbar: {paddingHorizontal: spacing.lg, paddingBottom: spacing.md},
});
