import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { BackupSection } from '@/components/settings/BackupSection';
import { DropboxRows } from '@/components/settings/DropboxRows';
import { SettingRow } from '@/components/settings/SettingRow';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { LoadError } from '@/components/ui/LoadError';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { TabHeader } from '@/components/ui/TabHeader';
import { useSettings } from '@/hooks/useSettings';
import { useServices } from '@/providers/ServicesProvider';
import { layout } from '@/styles/layout';
import { spacing } from '@/styles/theme';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { system } = useServices();
  const { data: settings, isSuccess, isError, refetch } = useSettings();

  return (
    <>
      <TabHeader title={t('settings.title')} />
      {isError && <LoadError onRetry={refetch} />}
      {isSuccess && (
        <ScrollView contentContainerStyle={[layout.page, layout.tabContent]}>
          <SectionTitle title={t('guests.host')} />
          <Card hasRows>
            <SettingRow setting="hostName" settings={settings} />
            <Divider />
            <SettingRow setting="hostCompany" settings={settings} />
          </Card>
          <SectionTitle title={t('settings.bookkeeping')} />
          <Card hasRows>
            <SettingRow setting="defaultEmail" settings={settings} />
          </Card>
          <SectionTitle title={t('dispatch.channel.dropbox')} />
          <Card hasRows>
            <DropboxRows settings={settings} />
          </Card>
          <BackupSection />
          <AppText variant="caption" color="mutedText" isCentered style={styles.version}>
            {t('settings.version', { version: system.appVersion })}
          </AppText>
        </ScrollView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  version: { marginTop: spacing.xxl },
});
