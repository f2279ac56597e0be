import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import tw from 'twrnc';
import { AppMark } from '@/components/AppMark';
import { Page } from '@/components/Page';
import { PageHeader } from '@/components/PageHeader';
import { SectionHeading } from '@/components/SectionHeading';
import { Card } from '@/mood/look/Card';
import { Ink } from '@/mood/look/Ink';
import type { StackPageProps } from '@/types/routes';
import { CrashLog } from './CrashLog';
import { TmdbLogo } from './TmdbLogo';

/** Word for word, as TMDB's terms require. */
const TMDB_NOTICE =
  'This application uses TMDB and the TMDB APIs but is not endorsed, certified, or otherwise approved by TMDB.';

const LICENCES = [
  'Caveat, © 2014 The Caveat Project Authors. SIL Open Font License 1.1.',
  'Patrick Hand, © 2010–2012 Patrick Wagesreiter. SIL Open Font License 1.1.',
  'DM Serif Display, © 2014–2018 Adobe and 2019 Google LLC. SIL Open Font License 1.1.',
  'Permanent Marker, © 2010 Font Diner, Inc. Apache License 2.0.',
  'Ionicons, by Ionic. MIT License.',
];

export function About({ navigation }: StackPageProps<'About'>) {
  return (
    <Page>
      <PageHeader title="About" onBack={navigation.goBack} />
      <View style={tw`items-center gap-1 py-2`}>
        <AppMark size={120} />
        <Ink variant="title" style={tw`text-center`}>
          Movie Trailer Browser
        </Ink>
        <Ink variant="label">Version {Constants.expoConfig?.version}</Ink>
      </View>

      <Topic title="Where the films come from">
        <TmdbLogo size={64} />
        <Ink>{TMDB_NOTICE}</Ink>
        <Ink>
          The app is for entertainment and discovery only. It does not stream or
          host films or shows, and has no tie to studios or content providers.
        </Ink>
      </Topic>

      <Topic title="Your notebook">
        <Ink>
          Your saved films, notes, posters and settings live only on this
          device, and in its own backups. There is no account, and no ad
          tracking.
        </Ink>
        <Ink>
          TMDB receives your searches, the lists and titles that you open, and
          your region and language. YouTube is contacted only when you open a
          trailer.
        </Ink>
      </Topic>

      <Topic title="Crash log">
        <CrashLog />
      </Topic>

      <Topic title="Fonts and icons">
        {LICENCES.map(licence => (
          <Ink key={licence} variant="caption">
            {licence}
          </Ink>
        ))}
      </Topic>
    </Page>
  );
}

function Topic({ title, children }: { title: string; children: ReactNode }) {
  return (
    <>
      <SectionHeading>{title}</SectionHeading>
      <Card
        tape={['topRight']}
        tapeLength={54}
        style={tw`items-start gap-3 px-4 pb-4 pt-6`}
      >
        {children}
      </Card>
    </>
  );
}
