import { ACCOUNT_TYPES, type AccountType } from '@patiowright/core';
import { useState } from 'react';
import { ListRow } from '../../components/ListRow';
import { OptionSheet } from '../../components/OptionSheet';
import { Text } from '../../components/Text';
import { ACCOUNT_TYPE_TEXTS } from '../../constants/accounts';
import { useMe } from '../../hooks/useMe';
import { useResultToast } from '../../hooks/useResultToast';
import { useUpdateMeMutation } from '../../store/api/meApi';

const OPTIONS = ACCOUNT_TYPES.map(value => ({ value, ...ACCOUNT_TYPE_TEXTS[value] }));

export function AccountTypeRow() {
  const { user, team } = useMe();
  const [updateMe] = useUpdateMeMutation();
  const showResultToast = useResultToast();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  async function changeAccountType(accountType: AccountType | null): Promise<void> {
    if (accountType && accountType !== team.accountType) {
      showResultToast(await updateMe({ accountType }), 'Account type changed');
    }
  }

  return (
    <>
      <ListRow
        title="Account type"
        icon={team.accountType === 'contractor' ? 'account-hard-hat-outline' : 'home-outline'}
        value={OPTIONS.find(option => option.value === team.accountType)?.label}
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
