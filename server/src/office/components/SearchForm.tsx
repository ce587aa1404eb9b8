import { MAX_NAME_LENGTH } from '@patiowright/core';
import { Icon } from '../../web/Icon';

type SearchFormProps = { action: string; label: string; placeholder: string; search: string | undefined };

/** A new search drops the filter and the page, so that neither hides a match. */
export function SearchForm({ action, label, placeholder, search }: SearchFormProps) {
  return (
    <form action={action} role="search" className="search-form">
      <Icon name="search" />
      <input
        className="input"
        type="search"
        name="search"
        aria-label={label}
        placeholder={placeholder}
        defaultValue={search}
        maxLength={MAX_NAME_LENGTH}
      />
    </form>
  );
}
