import { useQuery } from '@tanstack/react-query';
import { Button } from '@/components/Button';
import { Ink } from '@/mood/look/Ink';
import { crashReport } from '@/services/crashLog/crashLog';
import { shareText } from '@/services/device/shareText';
import { notify } from '@/store/overlays';

export function CrashLog() {
  const { data: report } = useQuery({
    queryKey: ['crashReport'],
    queryFn: crashReport,
  });

  const share = (text: string) =>
    shareText('Crash log', text).catch(() =>
      notify('The crash log could not be shared. Try again.'),
    );

  return (
    <>
      <Ink>
        If a page crashes, the place in the code is noted on this device, under
        a random install id and with nothing that you typed. It is never sent
        unless you share it.
      </Ink>
      {report && (
        <Button
          label="Share crash log"
          icon="share-outline"
          onPress={() => share(report)}
        />
      )}
      {report === null && (
        <Ink variant="hand" tone="accent">
          No crashes so far.
        </Ink>
      )}
    </>
  );
}
