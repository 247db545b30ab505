import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SigningArea } from '@/components/signature/SigningArea';
import { SigningCityCard } from '@/components/signature/SigningCityCard';
import { SigningSummary } from '@/components/signature/SigningSummary';
import { ScreenLoader } from '@/components/ui/ScreenLoader';
import { StackHeader } from '@/components/ui/StackHeader';
import { getReceipt } from '@/database/receiptRepository';
import { useSignReceipt } from '@/hooks/receipts/useSignReceipt';
import { useBreakpoints } from '@/hooks/ui/useBreakpoints';
import type { Receipt } from '@/interfaces/models';
import type { ScreenProps } from '@/navigation/routes';
import { useServices } from '@/providers/ServicesProvider';
import { suggestSigningCity } from '@/services/receipts/signing';

function SignatureContent({ receipt }: { receipt: Receipt }): ReactElement {
  const { t } = useTranslation();
  const { isShort } = useBreakpoints();
  const signing = useSignReceipt(receipt.id, receipt.signingCity);
  return (
    <>
      <StackHeader title={t('signature.title')} subtitle={t('signature.subtitle')} />
      <SigningArea signerName={receipt.hostName} signing={signing}>
        {!isShort && <SigningSummary receipt={receipt} />}
        <SigningCityCard form={signing.form} />
      </SigningArea>
    </>
  );
}

export function SignatureScreen({ route }: ScreenProps<'Signature'>): ReactElement {
  const services = useServices();
  const query = useQuery({
    queryKey: ['receiptToSign', route.key],
    queryFn: async () => {
      const receipt = await services.database.read((sql) =>
        getReceipt(sql, route.params.receiptId),
      );
      return { ...receipt, signingCity: await suggestSigningCity(services, receipt) };
    },
    staleTime: 'static',
  });
  return (
    <ScreenLoader query={query}>{(receipt) => <SignatureContent receipt={receipt} />}</ScreenLoader>
  );
}
