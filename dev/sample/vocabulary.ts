import type { Stage } from '@sampan/domain/follow-ups/stages';
import type { ServiceType } from '@sampan/domain/service-records/schema';

/** Splits "陳 Chan, 李 Lee" into Chinese and English pairs. */
function parsePairs(text: string) {
  return text.split(', ').map((pair) => {
    const [chinese = '', ...englishWords] = pair.split(' ');
    return { chinese, english: englishWords.join(' ') };
  });
}

export const SURNAMES = parsePairs(
  '陳 Chan, 李 Lee, 張 Cheung, 黃 Wong, 何 Ho, 梁 Leung, 林 Lam, 吳 Ng, 劉 Lau, 鄭 Cheng, 周 Chow, 楊 Yeung, 郭 Kwok, 葉 Yip, 馮 Fung, 曾 Tsang, 蘇 So, 羅 Law, 謝 Tse, 鄧 Tang, 潘 Poon, 麥 Mak, 歐陽 Au Yeung',
);
export const FIRST_SYLLABLES = parsePairs(
  '家 Ka, 志 Chi, 美 Mei, 麗 Lai, 偉 Wai, 俊 Chun, 詠 Wing, 國 Kwok, 淑 Suk, 子 Tsz, 浩 Ho, 曉 Hiu, 建 Kin, 佩 Pui, 凱 Hoi, 思 Sze',
);
export const SECOND_SYLLABLES = parsePairs(
  '明 Ming, 華 Wah, 文 Man, 玲 Ling, 強 Keung, 欣 Yan, 傑 Kit, 儀 Yee, 輝 Fai, 婷 Ting, 軒 Hin, 芬 Fan, 賢 Yin, 琪 Ki, 樂 Lok, 彤 Tung',
);
export const ENGLISH_NAMES =
  'Alice Brian Cindy Daniel Elaine Felix Gloria Henry Ivy Jason Karen Louis Mandy Nelson Olivia Patrick Queenie Raymond Stella Terence Vivian Winnie'.split(
    ' ',
  );
export const BRANDS = parsePairs(
  '海港 Harbour, 金獅 Golden Lion, 翠峰 Jade Peak, 明珠 Pearl, 順風 Fair Wind, 紫荊 Bauhinia, 東昇 East Rise, 南星 South Star, 青松 Green Pine, 永泰 Wing Tai, 銀河灣 Silver Bay, 天際 Skyline, 紅棉 Kapok, 白鷺 Egret',
);
export const TRADES = parsePairs(
  '貿易 Trading, 物流 Logistics, 科技 Technology, 餐飲 Catering, 設計 Design, 工程 Engineering, 製衣 Garments, 教育 Education, 珠寶 Jewellery, 醫療 Medical, 電子 Electronics',
);

export const NOTES_BY_STAGE: Record<Stage, string[]> = {
  new: [
    '網上查詢成立有限公司的費用及所需時間。',
    'Asked what it takes to open an office in Qianhai.',
  ],
  contacted: [
    '已介紹公司秘書服務，客人想先與合夥人商量。',
    'Has 14 staff and runs payroll by hand. Interested in MPF administration.',
    '計劃下半年在南沙設廠，想了解資助計劃。',
    'Current secretary is retiring in spring. Send our fee schedule.',
  ],
  proposal: [
    '已電郵建議書，包括周年申報及註冊地址。',
    'Sent the proposal for payroll and tax returns.\nThe board meets at the end of the month.',
  ],
  negotiating: [
    '客人要求首年九折，已向經理申請。',
    'Comparing us with one other firm. Wants quarterly billing.',
  ],
  won: ['已簽約，下星期收集董事身份證明文件。', 'Engagement letter signed and deposit received.'],
  lost: ['決定暫緩擴充，明年再聯絡。', 'Chose their auditor’s package on price.'],
};

export const COURTESY_NOTES = [
  '致電問候，暫時沒有新需要。',
  'Sent our note on this year’s filing deadlines.',
  '已邀請出席下月的大灣區講座。',
  'Caught up over coffee. May introduce a supplier.',
];

export const NOTES_BY_SERVICE_TYPE: Record<ServiceType, string[]> = {
  'gba-startup': ['前海外資企業註冊及銀行開戶', 'Nansha subsidy application'],
  'company-secretarial': ['周年申報表 NAR1', 'Business registration renewal'],
  hr: ['僱主報稅表 IR56B', 'Monthly payroll and MPF'],
  legal: ['審閱股東協議', 'Trade mark registration, classes 9 and 35'],
  other: ['安排審計師', 'Registered office address'],
};

export const MEETING_TITLES = [
  '講解建議書',
  'Proposal review',
  '簽署文件',
  'Introductory meeting',
  '午餐會面',
  'Annual review',
];
export const LOCATIONS = [
  '中環辦公室',
  'Client’s office, Kwun Tong',
  '深圳前海',
  'Video call',
  '灣仔會展',
];
