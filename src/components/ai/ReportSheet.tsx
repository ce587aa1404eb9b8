import { zodResolver } from '@hookform/resolvers/zod';
import {
  REPORT_REASON_LABELS,
  REPORT_REASONS,
  reportFieldsSchema,
  type CreateReportRequest,
  type ReportFields,
} from '@patiowright/core';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useToast } from '../../hooks/useToast';
import { useServices } from '../../services/ServicesContext';
import { getErrorMessage } from '../../store/http/getErrorMessage';
import { FieldError } from '../FieldError';
import { FormFooter } from '../FormFooter';
import { FormSheet } from '../FormSheet';
import { FormTextField } from '../FormTextField';
import { ListGroup } from '../ListGroup';
import { OptionRow } from '../OptionRow';
import { Column } from '../Stack';

type ReportSheetProps = {
  title: string;
  sendReport: (report: CreateReportRequest) => Promise<{ error?: unknown }>;
  onClose: () => void;
};

/** Reports AI-generated content to the manufacturer's staff. It is open while it is mounted. */
export function ReportSheet({ title, sendReport, onClose }: ReportSheetProps) {
  const [reportId] = useState(useServices().createUuid);
  const { showToast } = useToast();
  const { control, formState, handleSubmit, setError } = useForm({
    defaultValues: { comment: '' },
    resolver: zodResolver(reportFieldsSchema),
  });
  const reason = useController({ control, name: 'reason' });

  async function submitReport(fields: ReportFields): Promise<void> {
    const { error } = await sendReport({ ...fields, id: reportId });
    if (error) {
      setError('root', { message: getErrorMessage(error) });
      return;
    }
    showToast({ message: 'Thanks. We’ll look into it.', tone: 'success' });
    onClose();
  }

  return (
    <FormSheet
      title={title}
      subtitle="We’ll review it along with your note."
      hasChanges={Boolean(formState.dirtyFields.comment)}
      footer={<FormFooter control={control} label="Send report" onPress={() => handleSubmit(submitReport)()} />}
      onClose={onClose}
    >
      <Column role="radiogroup" aria-label="Reason" gap="small">
        <ListGroup>
          {REPORT_REASONS.map(value => (
            <OptionRow
              key={value}
              label={REPORT_REASON_LABELS[value]}
              isSelected={value === reason.field.value}
              onPress={() => reason.field.onChange(value)}
            />
          ))}
        </ListGroup>
        <FieldError message={reason.fieldState.error?.message} />
      </Column>
      <FormTextField
        control={control}
        name="comment"
        label="Details (optional)"
        placeholder="What went wrong?"
        multiline
      />
    </FormSheet>
  );
}
