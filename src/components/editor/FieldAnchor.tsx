import { createContext, type ReactElement, type ReactNode, use } from 'react';
import { View } from 'react-native';

import type { CheckedField } from '@/schemas/receiptSchema';
import { layout } from '@/styles/layout';

/** The view of each checked field in the editor's scroll view. */
export const FieldViewsContext = createContext<Map<CheckedField, View | null> | null>(null);

interface FieldAnchorProps {
  fields: CheckedField[];
  children: ReactNode;
}

/** Marks the position to which a failed check scrolls for each of `fields`. */
export function FieldAnchor({ fields, children }: FieldAnchorProps): ReactElement {
  const fieldViews = use(FieldViewsContext);

  return (
    <View
      ref={(view) => fields.forEach((field) => fieldViews?.set(field, view))}
      style={layout.stack}
    >
      {children}
    </View>
  );
}
