import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionTile } from '@/components/ui/ActionTile';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import type { IconName } from '@/components/ui/Icon';
import type { Action } from '@/components/ui/LinkButton';
import type { TouchableProps } from '@/components/ui/Touchable';
import { layout } from '@/styles/layout';
import { spacing } from '@/styles/theme';

export interface PictureTool extends Action, Pick<TouchableProps, 'disabled' | 'isRepeatable'> {
  icon: IconName;
}

interface PictureActionsProps {
  tools: PictureTool[];
  hint?: string;
  mainAction?: Action;
}

/** The controls below a picture on a dark screen. */
export function PictureActions({ tools, hint, mainAction }: PictureActionsProps): ReactElement {
  return (
    <View style={[layout.page, styles.actions]}>
      {hint !== undefined && (
        <AppText variant="caption" color="headerMutedText" isCentered isCompact numberOfLines={2}>
          {hint}
        </AppText>
      )}
      <View style={layout.tileRow}>
        {tools.map((tool) =>
          tools.length > 2 ? (
            <ActionTile key={tool.label} variant="onDark" style={styles.tool} {...tool} />
          ) : (
            <Button key={tool.label} variant="onHeader" isSmall style={layout.fill} {...tool} />
          ),
        )}
      </View>
      {mainAction && <Button {...mainAction} />}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.md, paddingVertical: spacing.md },
  tool: { flexBasis: 'auto' },
});
