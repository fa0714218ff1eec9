import { defineTexts } from '../define-texts'

export const farewell = defineTexts({
  ja: {
    signed_out: { title: 'アカウントとの接続が切れました', message: 'お心あたりがない場合は、市の窓口にお問い合わせください。' },
    moved_to_new_phone: { title: '新しいスマートフォンに引き継ぎました', message: '送信済みの記録とポイントは、新しいスマートフォンでご覧いただけます。' },
    account_deleted: { title: 'アカウントを削除しました', message: 'このスマートフォンの記録も消去しました。ご利用ありがとうございました。' },
    unsent: '次の記録は送信されていません。この一覧は登録や引き継ぎをすると消えます。あとで入力し直せるよう、先へ進む前に書き留めてください。',
    discard: { title: 'この一覧を消しますか？', message: '送信されていない記録は、このスマートフォンから消えます。', confirm: '一覧を消す' },
  },
  en: {
    signed_out: { title: 'You have been signed out', message: 'If you did not expect this, please contact the city\'s help desk.' },
    moved_to_new_phone: { title: 'Your account has moved to a new phone', message: 'Your points and the records that were sent are on the new phone.' },
    account_deleted: { title: 'Your account has been deleted', message: 'The records on this phone have been erased too. Thank you for taking part.' },
    unsent: 'These entries were not sent. Write them down before you continue, so that you can enter them again: this list goes once you register or enter a transfer code.',
    discard: { title: 'Remove this list?', message: 'The entries that were not sent will be erased from this phone.', confirm: 'Remove the list' },
  },
})
