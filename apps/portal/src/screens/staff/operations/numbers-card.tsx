import type { BranchNumbers, Problem } from '@portal/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/banner';
import { Button } from '../../../components/button';
import { Card } from '../../../components/card';
import { useConfirm } from '../../../components/confirm';
import { Field } from '../../../components/field';
import { Text } from '../../../components/text';
import { showToast } from '../../../components/toast';
import { useDiscardGuard } from '../../../hooks/use-discard-guard';
import { useForm } from '../../../hooks/use-form';
import { operationsApi } from '../../../store/operations-api';
import { space } from '../../../theme/theme';
import { typedNumber } from '../parts/typed-values';

const KINDS = ['invoice', 'receipt'] as const;

type Kind = (typeof KINDS)[number];
type Typed = Record<string, string>;

const nameOf = ({ branchId }: BranchNumbers, kind: Kind): string => `${kind}_${branchId}`;

function problemOf(text: string | undefined, min: number): Problem | undefined {
  const number = typedNumber(text ?? '');
  if (number === null) return { key: 'required' };
  if (Number.isNaN(number)) return { key: 'wholeNumber' };
  return number < min ? { key: 'tooSmall', params: { min } } : undefined;
}

/** Asks, after a restore, for the last numbers that were issued. */
export function NumbersCard({ branches }: { branches: BranchNumbers[] }): ReactNode {
  const { t } = useTranslation('staff');
  const confirm = useConfirm();
  const [resume] = operationsApi.useResumeNumbersMutation();
  const fields = branches.flatMap(branch =>
    KINDS.map(kind => ({ branch, kind, name: nameOf(branch, kind), known: branch[kind] })),
  );
  const form = useForm<Typed>({
    defaults: Object.fromEntries(fields.map(({ name, known }) => [name, String(known)])),
    problems: typed =>
      Object.fromEntries(fields.map(({ name, known }) => [name, problemOf(typed[name], known)])),
    async onSubmit(typed) {
      const count = fields.reduce((sum, { name, known }) => sum + Number(typed[name]) - known, 0);
      const agreed = await confirm({
        title: t('operations.numbers.question'),
        message: count
          ? t('operations.numbers.skips', { count })
          : t('operations.numbers.skipsNone'),
        confirmLabel: t('operations.resume'),
      });
      if (!agreed) return;
      const numbers = branches.map(branch => ({
        branchId: branch.branchId,
        invoice: Number(typed[nameOf(branch, 'invoice')]),
        receipt: Number(typed[nameOf(branch, 'receipt')]),
      }));
      await resume({ numbers }).unwrap();
      showToast(t('operations.resumed'));
    },
  });
  useDiscardGuard(form.dirty);
  return (
    <Card title={t('operations.numbers.title')} gap={space.m}>
      <Text variant="detail" tone="quiet">
        {t('operations.numbers.advice')}
      </Text>
      {fields.map(({ branch, kind, name, known }) => (
        <Field
          key={name}
          label={t(`operations.numbers.${kind}`, { branch: branch.name })}
          hint={t('operations.numbers.known', { number: known })}
          inputMode="numeric"
          {...form.field(name)}
        />
      ))}
      <Banner tone="bad" message={form.error} />
      <Button
        label={t('operations.numbers.confirm')}
        busy={form.submitting}
        onPress={form.submit}
      />
    </Card>
  );
}
