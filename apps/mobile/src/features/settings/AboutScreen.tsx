import { useLingui } from '@lingui/react/macro';
import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { Card, Character, Columns, Row, Screen, Stack, Text, TextLink } from '@/ui';
import { DATA_CREDITS, SOFTWARE_CREDITS } from './credits';

function PrivacyCard(): ReactNode {
  const { t } = useLingui();
  return (
    <Card title={t`Privacy`} icon="shield">
      <Text variant="headline">{t`No ads, no tracking, no account.`}</Text>
      <Text>{t`Your places and settings are kept on this device. Its own backup may include them.`}</Text>
      <Text>
        {t`To fetch the weather, the app sends a place's coordinates, or the text you search for, to its own server. The server asks the data providers without saying who you are, and keeps no record of who asked for what.`}
      </Text>
      <Text>{t`Your position is read only while the app is open, and is rounded to about a kilometre first.`}</Text>
    </Card>
  );
}

function DataCard(): ReactNode {
  const { t } = useLingui();
  return (
    <Card title={t`Data sources`} icon="globe">
      <Text>
        {t`The app converts and combines this data. Its advice, scores and forecast alerts are its own, not the providers'.`}
      </Text>
      {DATA_CREDITS.map(({ use, links }) => (
        <Stack key={use.id} style={{ gap: 0 }}>
          <Text variant="strong">{t(use)}</Text>
          <Row wrap gap="lg" style={{ rowGap: 0 }}>
            {links.map((link) => (
              <TextLink key={link.href} {...link} />
            ))}
          </Row>
        </Stack>
      ))}
    </Card>
  );
}

function LicencesCard(): ReactNode {
  const { t } = useLingui();
  return (
    <Card title={t`Licences`} icon="heart">
      <Text>{t`This app is free software under the MIT licence, and is built on the work of others.`}</Text>
      {SOFTWARE_CREDITS.map(({ works, ...licence }) => (
        <Stack key={licence.href} align="flex-start" style={{ gap: 0 }}>
          <Text color="inkSoft">{works}</Text>
          <TextLink {...licence} />
        </Stack>
      ))}
    </Card>
  );
}

export function AboutScreen(): ReactNode {
  const { t } = useLingui();
  const { name, version } = Constants.expoConfig ?? {};
  return (
    <Screen title={t`About`} back wide>
      <Stack align="center" gap="xxs">
        <Character condition="fair" isDay size={128} />
        <Text variant="headline" align="center">
          {name}
        </Text>
        {version !== undefined && <Text color="inkSoft">{t`Version ${version}`}</Text>}
      </Stack>
      <Columns
        start={
          <>
            <PrivacyCard />
            <DataCard />
          </>
        }
        end={
          <>
            <LicencesCard />
            <Card title={t`Translations`} icon="edit">
              <Text>{t`Languages other than English were translated by a language model and may contain mistakes.`}</Text>
            </Card>
          </>
        }
      />
    </Screen>
  );
}
