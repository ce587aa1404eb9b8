import { ACCOUNT_TYPES, type AccountType } from '@patiowright/core';
import { useState } from 'react';
import type { IconName } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { OptionSheet } from '../../components/OptionSheet';
import { Text } from '../../components/Text';
import { ACCOUNT_TYPE_TEXTS } from '../../constants/accounts';
import { useMe } from '../../hooks/useMe';
import { useResultToast } from '../../hooks/useResultToast';
import { useUpdateMeMutation } from '../../store/api/meApi';

const ICONS: Record<AccountType, IconName> = { homeowner: 'home-outline', contractor: 'account-hard-hat-outline' };
const OPTIONS = ACCOUNT_TYPES.map(value => ({ value, icon: ICONS[value], ...ACCOUNT_TYPE_TEXTS[value] }));

export function AccountTypeRow() {
  const { user, team } = useMe();
  const [updateMe] = useUpdateMeMutation();
  const showResultToast = useResultToast();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedOption = OPTIONS.find(option => option.value === team.accountType);

  async function changeAccountType(accountType: AccountType | null): Promise<void> {
    if (accountType && accountType !== team.accountType) {
      showResultToast(await updateMe({ accountType }), 'Account type changed');
    }
  }

  return (
    <>
      <ListRow
        title="Account type"
        icon={selectedOption?.icon}
        value={selectedOption?.label}
        onPress={user.role === 'admin' ? () => setIsSheetOpen(true) : undefined}
      />
      <OptionSheet
        isOpen={isSheetOpen}
        title="Account type"
        options={OPTIONS}
        value={team.accountType}
        footer={
          <Text variant="caption" color="textSecondary">
            Contractors get clients, a team, markup and a company profile. Choosing Homeowner hides them and takes the
            markup out of your prices.
          </Text>
        }
        onChange={changeAccountType}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
