import { groupCode, type PaymentDetail } from '@portal/contract';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { disk } from '../phone/disk';
import { documents, DOWNLOADS } from '../phone/documents';
import { clipboard, shareSheet } from '../phone/sheets';
import { call, returningCustomer } from '../support/accounts';
import { findWebView, openHome, press, see } from '../support/app';

async function openReceipt() {
  const customer = await returningCustomer();
  const { id } = await customer.sendTransfer();
  const { receipt } = await call<PaymentDetail>(`/payments/${id}/approve`, {});
  await openHome(customer);
  await press(/Approved/);
  await press(/View receipt/);
  return { receipt: receipt!, webView: await findWebView() };
}

it("previews the server's PDF, shares the same file and copies its code", async () => {
  const { receipt, webView } = await openReceipt();
  const previewed = Buffer.from(/data-pdf="(.*?)"/.exec(webView.props.source.html)![1]!, 'base64');
  expect(previewed.toString('latin1')).toMatch(/^%PDF-[^]*%%EOF\s*$/);
  fireEvent(webView, 'message', { nativeEvent: { data: 'drawn' } });
  expect(screen.queryByLabelText('Loading')).toBeNull();

  await press('Share');
  await waitFor(() => expect(shareSheet).toHaveBeenCalled());
  const { url, urls = [url] } = shareSheet.mock.calls[0][0];
  expect(urls[0]).toContain(`receipt-${receipt.number}.pdf`);
  expect(disk.read(urls[0]).equals(previewed)).toBe(true);

  await press('Copy Verification code');
  await see('Copied');
  expect(clipboard).toHaveBeenCalledWith(groupCode(receipt.verificationCode));
});

it('still offers the file when the preview or the share sheet fails', async () => {
  const { webView } = await openReceipt();
  fireEvent(webView, 'message', { nativeEvent: { data: 'failed' } });
  await see('The preview could not be shown');
  shareSheet.mockRejectedValueOnce(new Error('No app can open it'));
  await press('Share');
  await see('The file could not be shared. Download it instead.');
  documents.folder = DOWNLOADS;
  await press('Download receipt');
  await see(/^Saved as receipt-/);
});
