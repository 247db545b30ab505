import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/Avatar';
import { Chevron } from '@/components/ui/Chevron';
import { ListRow } from '@/components/ui/ListRow';
import { useFieldOptions } from '@/components/ui/useFieldOptions';
import type { Settings } from '@/interfaces/models';
import type { EditableSetting } from '@/schemas/settingsSchema';

import { SettingSheet } from './SettingSheet';

interface SettingRowProps {
  setting: EditableSetting;
  settings: Settings;
}

export function SettingRow({ setting, settings }: SettingRowProps): ReactElement {
  const { t } = useTranslation();
  const { icon } = useFieldOptions()(setting);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const value = settings[setting];
  return (
    <>
      <ListRow
        leading={<Avatar icon={icon} />}
        overline={t(`settings.${setting}.label`)}
        title={value || t('settings.notSet')}
        isTitleMuted={!value}
        trailing={<Chevron />}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <SettingSheet
          setting={setting}
          initialValue={value}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
