import { useSelector } from 'react-redux';
import { DeleteAccountRow } from '../../components/DeleteAccountRow';
import { Panel } from '../../components/ui';
import { selectUser } from '../../store/account/slice';

export function DeleteAccountSection() {
  return (
    useSelector(selectUser) && (
      <Panel>
        <DeleteAccountRow />
      </Panel>
    )
  );
}
