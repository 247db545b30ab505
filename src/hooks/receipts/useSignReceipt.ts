import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { useValidatedForm } from '@/hooks/ui/useValidatedForm';
import { useAction } from '@/hooks/useAction';
import { optionalTextSchema } from '@/schemas/fields';
import { type Signature, type SigningProgress, signReceipt } from '@/services/receipts/signing';
import { saveSigningCity } from '@/services/receipts/signingCity';
import { buildSignatureSvg, type Stroke } from '@/utils/signature';

const signingSchema = z.object({ signingCity: optionalTextSchema });

type SigningForm = UseFormReturn<z.infer<typeof signingSchema>>;

export interface Signing {
  form: SigningForm;
  confirmSignature: (strokes: Stroke[]) => void;
  saveCity: (text: string) => void;
  isSigning: boolean;
  /** `null` until the form is printed. */
  progress: SigningProgress | null;
  failure: 'failed' | 'incomplete' | null;
}

/** Signs the receipt and replaces the editor and the signature screen with the detail screen. */
export function useSignReceipt(receiptId: string, initialCity: string): Signing {
  const navigation = useNavigation();
  const form: SigningForm = useValidatedForm({
    resolver: zodResolver(signingSchema),
    defaultValues: { signingCity: initialCity },
  });
  const [progress, setProgress] = useState<SigningProgress | null>(null);
  const { mutate: saveCity } = useAction(
    (services, text: string) => saveSigningCity(services, receiptId, text),
    { receiptId },
  );

  const {
    runOnce,
    isPending,
    isError,
    data: outcome,
  } = useAction(
    (services, signature: Signature) => {
      services.system.playSuccessHaptic().catch(services.crashReporter.reportError);
      return signReceipt(services, receiptId, signature, setProgress);
    },
    { receiptId, hasInlineError: true },
  );

  // Going back now would leave the editor open on a receipt that is about to be signed.
  usePreventRemove(isPending, () => undefined);

  useEffect(() => {
    if (outcome !== 'signed') return;
    navigation.dispatch(StackActions.popToTop());
    navigation.navigate('Detail', { receiptId });
  }, [outcome, navigation, receiptId]);

  function confirmSignature(strokes: Stroke[]): void {
    const signatureSvg = buildSignatureSvg(strokes);
    void form.handleSubmit(({ signingCity }) => runOnce({ signatureSvg, signingCity }))();
  }

  const refusal = outcome === 'incomplete' ? outcome : null;
  return {
    form,
    confirmSignature,
    saveCity,
    progress,
    isSigning: isPending || outcome === 'signed',
    failure: isError ? 'failed' : refusal,
  };
}
