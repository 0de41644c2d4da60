import { colors } from '@/constants/colors';
import type { IconName } from '@/constants/looks';
import { useServices } from '@/store/context';
import { queryClient, useLive } from '@/store/live';
import type { PermissionName, PermissionState } from '@/types/system';
import { AppText } from '../common/AppText';
import { ListRow } from '../common/ListRow';

interface Wish {
  name: PermissionName;
  icon: IconName;
  title: string;
  detail: string;
}

const WISHES: Wish[] = [
  {
    name: 'microphone',
    icon: 'mic-outline',
    title: 'Microphone',
    detail: 'To record meetings and hear your questions',
  },
  {
    name: 'speech',
    icon: 'chatbox-ellipses-outline',
    title: 'Speech recognition',
    detail: 'To turn speech into text, on this phone',
  },
  {
    name: 'notifications',
    icon: 'notifications-outline',
    title: 'Notifications',
    detail: 'To remind you when something is due',
  },
  {
    name: 'photos',
    icon: 'images-outline',
    title: 'Photos',
    detail: 'To save new screenshots, if you turn that on',
  },
];

const STATE_WORDS: Record<PermissionState, string> = {
  undetermined: 'Allow',
  granted: 'Allowed',
  limited: 'Limited',
  denied: 'Denied',
};

function PermissionRow({ name, ...words }: Wish) {
  const { permissions } = useServices().device;
  const check = useLive(['permission', name], () => permissions.check(name), {
    follows: 'nothing',
  });
  const state = check.data ?? 'undetermined';

  async function ask() {
    await (state === 'undetermined' ? permissions.request(name) : permissions.openSettings());
    // On Android the microphone and speech are one permission.
    await queryClient.invalidateQueries({ queryKey: ['permission'] });
  }

  return (
    <ListRow
      {...words}
      onPress={state === 'granted' ? undefined : ask}
      trailing={
        <AppText variant="control" color={state === 'granted' ? colors.green : colors.violetText}>
          {STATE_WORDS[state]}
        </AppText>
      }
    />
  );
}

export const PermissionRows = () =>
  WISHES.map((wish) => <PermissionRow key={wish.name} {...wish} />);
