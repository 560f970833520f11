import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod/v3';

import { FormScreen } from '@/components/form/FormScreen';
import { StepperField } from '@/components/form/StepperField';
import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { TextButton } from '@/components/ui/TextButton';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useFieldSchemas } from '@/hooks/use-field-schemas';
import { useLayout } from '@/hooks/use-layout';
import { useValidatedForm } from '@/hooks/use-validated-form';
import { useMessages } from '@/i18n/LocaleProvider';

import { useSaveBuckets } from '../hooks/use-save-buckets';
import { bucketSchema, DEFAULT_PERCENTS, TOTAL_PERCENT, type Bucket } from '../schema';
import { BUCKET_ICONS } from './bucket-icons';
import { PercentTotalCard } from './PercentTotalCard';
import { sumPercents } from '../utils/allocation';

interface Props {
  title: string;
  storedBuckets: readonly Bucket[];
}

export function AllocationForm({ title, storedBuckets }: Props): ReactNode {
  const { allocation } = useMessages();
  const { isNarrow } = useLayout();
  const percentSchema = useFieldSchemas().createNumberSchema({
    fractionDigits: 0,
    minimum: 0,
    maximum: TOTAL_PERCENT,
  });
  const schema = z.object({ buckets: bucketSchema.extend({ percent: percentSchema }).array() });
  const form = useValidatedForm(schema, {
    buckets: storedBuckets.map((bucket) => ({ ...bucket, percent: String(bucket.percent) })),
  });
  const { closeForm } = useDiscardGuard(form.control);
  const saveBuckets = useSaveBuckets();

  const typedBuckets = useWatch({ control: form.control, name: 'buckets' });
  const parsedBuckets = typedBuckets.map((bucket) => ({
    ...bucket,
    percent: percentSchema.catch(0).parse(bucket.percent),
  }));
  const isValid =
    schema.safeParse({ buckets: typedBuckets }).success &&
    sumPercents(parsedBuckets) === TOTAL_PERCENT;

  function handleSave(): void {
    form.submitForm(async ({ buckets }) => {
      await saveBuckets(buckets);
      closeForm();
    });
  }

  function handleReset(): void {
    storedBuckets.forEach(({ key }, index) => {
      form.setValue(`buckets.${index}.percent`, String(DEFAULT_PERCENTS[key]), {
        shouldDirty: true,
      });
    });
  }

  return (
    <FormScreen title={title} isSaveDisabled={!isValid || form.isRunning} onSave={handleSave}>
      <PercentTotalCard buckets={parsedBuckets} />
      <ListCard>
        {storedBuckets.map(({ key }, index) => (
          <StepperField
            key={key}
            control={form.control}
            name={`buckets.${index}.percent`}
            label={allocation.buckets[key]}
            leading={!isNarrow && <IconTile {...BUCKET_ICONS[key]} size="small" />}
            maximum={TOTAL_PERCENT}
            unit="%"
          />
        ))}
      </ListCard>
      <TextButton label={allocation.resetDefaults} onPress={handleReset} />
    </FormScreen>
  );
}
