/** Local names and postal codes, by country code and GeoNames' English name. Model-labelled. */
// prettier-ignore
const ADDED_REGION_NAMES: Record<string, Record<string, string>> = {
  AU: {
    'Australian Capital Territory': 'ACT', 'New South Wales': 'NSW', 'Northern Territory': 'NT',
    Queensland: 'QLD', 'South Australia': 'SA', Tasmania: 'TAS', Victoria: 'VIC',
    'Western Australia': 'WA',
  },
  BR: {
    Acre: 'AC', Alagoas: 'AL', Amapá: 'AP', Amazonas: 'AM', Bahia: 'BA', Ceará: 'CE',
    'Espírito Santo': 'ES', 'Federal District': 'DF|Distrito Federal', Goiás: 'GO', Maranhão: 'MA',
    'Mato Grosso': 'MT', 'Mato Grosso do Sul': 'MS', 'Minas Gerais': 'MG', Paraná: 'PR',
    Paraíba: 'PB', Pará: 'PA', Pernambuco: 'PE', Piauí: 'PI', 'Rio Grande do Norte': 'RN',
    'Rio Grande do Sul': 'RS', 'Rio de Janeiro': 'RJ', Rondônia: 'RO', Roraima: 'RR',
    'Santa Catarina': 'SC', Sergipe: 'SE', 'São Paulo': 'SP', Tocantins: 'TO',
  },
  CA: {
    Alberta: 'AB', 'British Columbia': 'BC', Manitoba: 'MB', 'New Brunswick': 'NB',
    'Newfoundland and Labrador': 'NL', 'Northwest Territories': 'NT', 'Nova Scotia': 'NS',
    Nunavut: 'NU', Ontario: 'ON', 'Prince Edward Island': 'PE', Quebec: 'QC', Saskatchewan: 'SK',
    Yukon: 'YT',
  },
  ID: {
    'Bangka–Belitung Islands': 'Bangka Belitung', 'Central Java': 'Jawa Tengah|Jateng',
    'Central Kalimantan': 'Kalimantan Tengah', 'Central Papua': 'Papua Tengah',
    'Central Sulawesi': 'Sulawesi Tengah', 'East Java': 'Jawa Timur|Jatim',
    'East Kalimantan': 'Kalimantan Timur', 'East Nusa Tenggara': 'Nusa Tenggara Timur|NTT',
    'Highland Papua': 'Papua Pegunungan', 'North Kalimantan': 'Kalimantan Utara',
    'North Maluku': 'Maluku Utara', 'North Sulawesi': 'Sulawesi Utara',
    'North Sumatra': 'Sumatera Utara', 'Riau Islands': 'Kepulauan Riau',
    'South Kalimantan': 'Kalimantan Selatan', 'South Papua': 'Papua Selatan',
    'South Sulawesi': 'Sulawesi Selatan', 'South Sumatra': 'Sumatera Selatan',
    'Southeast Sulawesi': 'Sulawesi Tenggara', 'Southwest Papua': 'Papua Barat Daya',
    'West Java': 'Jawa Barat|Jabar', 'West Kalimantan': 'Kalimantan Barat',
    'West Nusa Tenggara': 'Nusa Tenggara Barat|NTB', 'West Papua': 'Papua Barat',
    'West Sulawesi': 'Sulawesi Barat', 'West Sumatra': 'Sumatera Barat',
  },
  JP: {
    Aichi: '愛知県', Akita: '秋田県', Aomori: '青森県', Chiba: '千葉県', Ehime: '愛媛県',
    Fukui: '福井県', Fukuoka: '福岡県', Fukushima: '福島県', Gifu: '岐阜県', Gunma: '群馬県',
    Hiroshima: '広島県', Hokkaido: '北海道', Hyōgo: '兵庫県', Ibaraki: '茨城県', Ishikawa: '石川県',
    Iwate: '岩手県', Kagawa: '香川県', Kagoshima: '鹿児島県', Kanagawa: '神奈川県', Kochi: '高知県',
    Kumamoto: '熊本県', Kyoto: '京都府', Mie: '三重県', Miyagi: '宮城県', Miyazaki: '宮崎県',
    Nagano: '長野県', Nagasaki: '長崎県', Nara: '奈良県', Niigata: '新潟県', Oita: '大分県',
    Okayama: '岡山県', Okinawa: '沖縄県', Osaka: '大阪府', Saga: '佐賀県', Saitama: '埼玉県',
    Shiga: '滋賀県', Shimane: '島根県', Shizuoka: '静岡県', Tochigi: '栃木県', Tokushima: '徳島県',
    Tokyo: '東京都', Tottori: '鳥取県', Toyama: '富山県', Wakayama: '和歌山県', Yamagata: '山形県',
    Yamaguchi: '山口県', Yamanashi: '山梨県',
  },
  KR: {
    'Chungcheongnam-do': '충청남도|충남', 'North Chungcheong': '충청북도|충북',
    'Gangwon-do': '강원도|강원|강원특별자치도', 'Gyeonggi-do': '경기도|경기',
    'Gyeongsangbuk-do': '경상북도|경북', 'Gyeongsangnam-do': '경상남도|경남',
    'Jeju-do': '제주도|제주|제주특별자치도', 'Jeollabuk-do': '전라북도|전북|전북특별자치도',
    'Jeollanam-do': '전라남도|전남',
  },
  MY: { Melaka: 'Malacca', Penang: 'Pulau Pinang' },
  PH: { 'National Capital Region': 'Metro Manila|NCR' },
};

/** A Japanese prefecture is listed with and without its type: 愛知県 and 愛知. */
export function listAddedRegionNames(countryCode: string, regionName: string): string[] {
  const names = ADDED_REGION_NAMES[countryCode]?.[regionName]?.split('|') ?? [];
  return names.flatMap(name => [name, name.replace(/[県府都]$/, '')]);
}
