import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';
import {
  Button,
  FieldRow,
  useDialog,
  useSaveFeedback,
} from '../../components/design-system';
import {
  FormChipField,
  FormDateField,
  FormSheet,
  FormTextField,
} from '../../components/forms';
import { selectChangedFields } from '../../domain/changedFields';
import { getToday } from '../../domain/dates';
import type {
  CalendarDate,
  Customer,
  FollowUp,
  FollowUpData,
} from '../../domain/records';
import { createTextSchema, TEXT_LIMITS } from '../../domain/validation';
import { useAccountServices } from '../../hooks/useAccountServices';

const STAGES = ['preSale', 'afterSale'] as const;

interface FollowUpValues extends Pick<FollowUpData, 'stage' | 'text' | 'at'> {
  nextAt: CalendarDate;
}

interface FollowUpSheetProps {
  customer: Customer;
  /** Null closes the sheet. */
  followUp: FollowUp | 'new' | null;
  onClose: () => void;
}

export function FollowUpSheet({
  customer,
  followUp,
  onClose,
}: FollowUpSheetProps): ReactElement {
  const { t } = useTranslation();
  const { recordStore } = useAccountServices();
  const { confirmAction } = useDialog();
  const runSave = useSaveFeedback();
  const storedFollowUp = followUp === 'new' ? null : followUp;

  const schema = useMemo(
    () =>
      object({
        text: createTextSchema({
          maxLength: TEXT_LIMITS.long,
          isRequired: true,
        }),
        nextAt: string().test(
          'isNotBeforeNote',
          t('customers.followUps.nextBeforeDate'),
          (nextAt, { parent }) => !nextAt || nextAt >= parent.at,
        ),
      }),
    [t],
  );
  const initialValues: FollowUpValues = {
    stage: customer.data.type === 'purchased' ? 'afterSale' : 'preSale',
    text: '',
    at: getToday(),
    ...storedFollowUp?.data,
    nextAt: storedFollowUp?.data.nextAt ?? '',
  };

  function saveFollowUp({
    stage,
    text,
    at,
    nextAt,
  }: FollowUpValues): Promise<FollowUp> {
    const data = {
      customerId: customer.id,
      stage,
      text: text.trim(),
      at,
      nextAt: nextAt || null,
    };
    return storedFollowUp
      ? recordStore.updateRecord(
          'followUp',
          storedFollowUp.id,
          selectChangedFields(storedFollowUp.data, data),
        )
      : recordStore.createRecord('followUp', data);
  }

  async function deleteFollowUp(id: string): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('customers.followUps.deleteTitle'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (
      isConfirmed &&
      (await runSave(
        () => recordStore.deleteRecord('followUp', id),
        t('customers.followUps.deleted'),
      ))
    ) {
      onClose();
    }
  }

  return (
    <FormSheet
      testID="follow-up-sheet"
      isVisible={followUp !== null}
      title={t(
        storedFollowUp
          ? 'customers.followUps.editTitle'
          : 'customers.followUps.newTitle',
      )}
      subtitle={customer.data.name}
      schema={schema}
      initialValues={initialValues}
      onSave={saveFollowUp}
      successMessage={t('customers.followUps.saved')}
      onClose={onClose}
      secondaryAction={
        storedFollowUp && (
          <Button
            testID="follow-up-delete"
            variant="dangerPlain"
            size="small"
            label={t('customers.followUps.delete')}
            onPress={() => deleteFollowUp(storedFollowUp.id)}
          />
        )
      }
    >
      <FormChipField
        name="stage"
        testID="follow-up-stage"
        label={t('customers.followUps.stageLabel')}
        options={STAGES.map(value => ({
          value,
          label: t(`customers.followUps.stage.${value}`),
        }))}
      />
      <FormTextField
        name="text"
        testID="follow-up-text"
        label={t('customers.followUps.text')}
        multiline
      />
      <FieldRow>
        <FormDateField
          name="at"
          testID="follow-up-date"
          label={t('customers.followUps.date')}
        />
        <FormDateField
          name="nextAt"
          testID="follow-up-next-date"
          label={t('customers.followUps.nextContact')}
          isClearable
        />
      </FieldRow>
    </FormSheet>
  );
}
