import { NoticeCard } from '../../components/NoticeCard';
import { RowGroup } from '../../components/RowGroup';
import { SettingsRow } from '../../components/SettingsRow';
import { useRouterPageAction } from '../../hooks/useRouterPageAction';

/** Says what Boxline cannot change on this router, and offers the router's own page for it. */
export function RouterPageNotice({ message }: { message: string }) {
  const { label, onPress } = useRouterPageAction();
  return (
    <>
      <NoticeCard message={message} />
      <RowGroup>
        <SettingsRow icon="open-in-new" title={label} onPress={onPress} />
      </RowGroup>
    </>
  );
}
