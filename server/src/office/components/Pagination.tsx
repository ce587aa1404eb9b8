import { ButtonLink } from '../../web/ButtonLink';
import { PAGE_SIZE, type PageRange } from '../pageRange';
import { appendQuery, type QueryParameters } from '../paths';

type PaginationProps = { path: string; query: QueryParameters; range: PageRange };

export function Pagination({ path, query, range }: PaginationProps) {
  const { pageNumber, pageCount, offset, totalCount } = range;
  if (pageCount === 1) {
    return null;
  }
  const buildPageUrl = (page: number) => appendQuery(path, { ...query, page });
  return (
    <nav className="row row-spread" aria-label="Pages">
      <p className="secondary">{`${offset + 1}–${Math.min(offset + PAGE_SIZE, totalCount)} of ${totalCount}`}</p>
      <div className="row">
        {pageNumber > 1 && <ButtonLink href={buildPageUrl(pageNumber - 1)} label="Previous" />}
        {pageNumber < pageCount && <ButtonLink href={buildPageUrl(pageNumber + 1)} label="Next" />}
      </div>
    </nav>
  );
}
