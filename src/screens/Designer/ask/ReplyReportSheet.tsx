import { MAX_NOTES_LENGTH } from '@patiowright/core';
import { ReportSheet } from '../../../components/ai/ReportSheet';
import { useReportAskReplyMutation } from '../../../store/api/askApi';

type ReplyReportSheetProps = { requestText: string; replyText: string; onClose: () => void };

export function ReplyReportSheet({ requestText, replyText, onClose }: ReplyReportSheetProps) {
  const [reportAskReply] = useReportAskReplyMutation();
  return (
    <ReportSheet
      title="Report this reply"
      sendReport={report => reportAskReply({ ...report, requestText, replyText: replyText.slice(0, MAX_NOTES_LENGTH) })}
      onClose={onClose}
    />
  );
}
