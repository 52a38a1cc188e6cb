export const TEXT_VARIANTS = {
  display: 'font-black text-[42px] leading-[50px]',
  pageTitle: 'font-black text-[32px] leading-[39px]',
  planTitle: 'font-black text-[28px] leading-[34px]',
  heading: 'font-black text-[22px] leading-[28px]',
  title: 'font-black text-[19px] leading-[24px]',
  cardTitle: 'font-heavy text-[16px] leading-[21px]',
  subtitle: 'font-rounded text-[14px] leading-[19px]',
  label: 'font-heavy text-[14px] leading-[19px]',
  smallLabel: 'font-rounded text-[13px] leading-[18px]',
  chip: 'font-heavy text-[12px] leading-[16px]',
  row: 'font-regular text-[16px] leading-[21px]',
  body: 'font-regular text-[15px] leading-[21px]',
  caption: 'font-regular text-[13px] leading-[18px]',
  emphasis: 'font-medium text-[13px] leading-[18px]',
};

export type TextVariant = keyof typeof TEXT_VARIANTS;
