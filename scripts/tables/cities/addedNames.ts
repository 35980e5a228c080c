/** Common names that GeoNames lacks or ranks low, keyed by country code and GeoNames name. */
export const ADDED_CITY_NAMES: Record<string, string[]> = {
  'MY George Town': ['Penang', '槟城'],
  'MY Kuala Lumpur': ['KL'],
  'MY Klang': ['巴生'],
  'MY Batu Pahat': ['峇株巴辖'],
  'MY Petaling Jaya': ['八打灵再也'],
  'TW Banqiao': ['New Taipei', '新北', '新北市'],
  'TW Douliu': ['雲林'],
  'TW Magong': ['澎湖'],
  'TW Taoyuan City': ['Taoyuan', '桃園', '桃園市'],
  'US New York City': ['New York', 'NYC'],
  'VN Ho Chi Minh City': ['Saigon', 'Sài Gòn', 'TP HCM', '西贡'],
};

/** Common names that CLDR lacks, keyed by country code. */
export const ADDED_COUNTRY_NAMES: Record<string, string[]> = {
  AE: ['UAE'],
  GB: ['UK', 'Britain', 'Great Britain'],
  KR: ['Korea', '한국'],
  US: ['USA', 'United States of America'],
};
