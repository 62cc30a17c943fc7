import { defineMessages } from './defineMessages';

export const exportMessages = defineMessages({
  en: {
    title: 'Export',
    hint: 'Every record that matches this list’s filters, in Hong Kong time.',
    formats: { xlsx: 'Excel workbook (.xlsx)', csv: 'CSV file (.csv)' },
    preparing: 'Preparing the file…',
    tooLarge:
      'An export holds up to {{rowCount, number}} rows and {{megabytes}} MB. Narrow the filters and export in parts.',
  },
  'zh-Hant': {
    title: '匯出',
    hint: '包括所有符合此列表篩選條件的記錄，時間以香港時間為準。',
    formats: { xlsx: 'Excel 活頁簿（.xlsx）', csv: 'CSV 檔案（.csv）' },
    preparing: '正在準備檔案…',
    tooLarge:
      '每次最多可匯出 {{rowCount, number}} 行及 {{megabytes}} MB。請收窄篩選條件，分批匯出。',
  },
});
