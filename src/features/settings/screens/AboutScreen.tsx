import type { ReactNode } from 'react';
import { Image, Platform, StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { ScrollArea } from '@/components/ui/ScrollArea';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { APP_VERSION } from '@/config/app-version';
import { useMessages } from '@/i18n/LocaleProvider';
import { RADIUS, SPACING } from '@/theme/dimensions';

import logo from '../../../../assets/logo.png';

export function AboutScreen(): ReactNode {
  const { about, common } = useMessages();
  const systemBackup = Platform.OS === 'ios' ? about.iphoneBackup : about.androidBackup;

  return (
    <Screen title={about.title}>
      <ScrollArea>
        <Card variant="summary" style={styles.identity}>
          <Image aria-hidden source={logo} style={styles.logo} />
          <Text variant="title">{common.appName}</Text>
          <Text align="center">{about.tagline}</Text>
          <Text variant="caption" color="textMuted">
            {about.version(APP_VERSION)}
          </Text>
        </Card>
        <SectionHeader title={about.privacy} />
        <ListCard>
          <ListRow
            leading={<IconTile icon="phone-portrait" color="seriesBlue" />}
            {...about.localData}
          />
          <ListRow
            leading={<IconTile icon="eye-off" color="seriesPurple" />}
            {...about.noTracking}
          />
          <ListRow leading={<IconTile icon="archive" color="seriesAmber" />} {...systemBackup} />
          <ListRow
            leading={<IconTile icon="document-text" color="seriesTeal" />}
            {...about.exportedFiles}
          />
        </ListCard>
      </ScrollArea>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: SPACING.xs, paddingVertical: SPACING.xl },
  logo: { width: 72, height: 72, borderRadius: RADIUS.button, marginBottom: SPACING.sm },
});
