import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { LinkButton } from '@/components/ui/LinkButton';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useReceiptFormContext } from '@/hooks/editor/useReceiptForm';
import { showToast } from '@/stores/toastStore';

import { EuroAmountFields } from './EuroAmountFields';
import { ForeignAmountFields } from './ForeignAmountFields';

export function AmountSection(): ReactElement {
  const { t } = useTranslation();
  const { control, setValue } = useReceiptFormContext();
  const [amountText, currency] = useWatch({
    control,
    name: ['foreignAmountText', 'foreignCurrency'],
  });
  const hasForeignInput = amountText !== '' || currency !== '';
  const [isForeign, setIsForeign] = useState(hasForeignInput);

  function setForeignInput(isShown: boolean): void {
    setIsForeign(isShown);
    setValue('foreignAmountText', isShown ? amountText : '');
    setValue('foreignCurrency', isShown ? currency : '');
  }

  function removeForeignAmount(): void {
    setForeignInput(false);
    if (hasForeignInput)
      showToast(t('editor.foreignRemoved'), {
        label: t('common.undo'),
        onPress: () => setForeignInput(true),
      });
  }

  return (
    <>
      <SectionTitle
        title={t('editor.amount')}
        trailing={
          isForeign ? (
            <LinkButton label={t('editor.euroOnly')} onPress={removeForeignAmount} />
          ) : (
            <LinkButton label={t('editor.otherCurrency')} onPress={() => setIsForeign(true)} />
          )
        }
      />
      <Card>
        {isForeign && <ForeignAmountFields />}
        <EuroAmountFields />
      </Card>
    </>
  );
}
