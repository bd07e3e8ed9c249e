import { defineText } from '../defineText';

export const usePostRequestText = defineText(
  {
    title: 'Post a request',
    subtitle: 'Verified drivers send you their prices',
    budget: 'Total budget (optional)',
    budgetHint: 'For the whole party. It guides drivers, who may offer more or less.',
    mode: 'How to get offers',
    quote: 'Each driver sends a price that only you see. Accept any of them before you leave.',
    auction: 'Each bid must beat the lowest. Accept one at any time, up to 24 hours after the end.',
    auctionHours: 'Auction length in hours (%{min} to %{max})',
    post: 'Post request',
  },
  {
    title: 'انشر طلبًا',
    subtitle: 'يرسل لك السائقون الموثّقون أسعارهم',
    budget: 'الميزانية الإجمالية (اختياري)',
    budgetHint: 'لكل الركاب معًا. يسترشد بها السائقون، وقد يعرضون أكثر أو أقل.',
    mode: 'طريقة تلقي العروض',
    quote: 'يرسل كل سائق سعرًا لا يراه غيرك. اقبل أي عرض قبل موعد المغادرة.',
    auction: 'يجب أن يكون كل عرض أقل مما سبقه. اقبل أحدها متى شئت، حتى 24 ساعة بعد نهاية المزاد.',
    auctionHours: 'مدة المزاد بالساعات (من %{min} إلى %{max})',
    post: 'انشر الطلب',
  },
);
