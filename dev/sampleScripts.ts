interface SampleScript {
  customTitle?: string;
  ageHours: number;
  paragraphs: string[];
}

export const SAMPLE_SCRIPTS: SampleScript[] = [
  {
    ageHours: 0,
    paragraphs: [
      'Welcome everyone.\nToday we launch the product we have been building all year, and I want to show you three things it does that nothing else can.',
      'First, it works anywhere. On a plane, in a basement, halfway up a mountain.',
      'Second, it is yours. There is no account to make and nothing to sign.',
      'And third, it is fast. Let me show you.',
      'I take it out of my pocket, press one button, and it is ready before I have finished this sentence. We spent four months on that one second, and we would spend them again.',
      'You will find one on the table by the door. Pick it up, try to break it, and tell us what you think. Thank you.',
    ],
  },
  {
    ageHours: 24,
    paragraphs: [
      'Board update\nGood morning. Our quarterly revenue grew eleven percent, led by the new service plans.',
      'Costs rose by four percent, almost all of it in support, where the average wait fell from nine minutes to two. Customers noticed: renewals are the highest they have been.',
      'I am asking for one decision today, which is to bring the spring hiring plan forward by six weeks.',
    ],
  },
  {
    ageHours: 120,
    paragraphs: [
      'نشرة المساء\nمساء الخير وأهلاً بكم. نبدأ نشرتنا الليلة بأخبار الطقس ثم ننتقل إلى أبرز ما حدث اليوم في المدينة.',
      'افتتحت المكتبة العامة قاعة جديدة للأطفال، وستبقى أبوابها مفتوحة حتى التاسعة مساءً.',
      'شكراً لمتابعتكم.',
    ],
  },
  {
    customTitle:
      'Quarterly town hall: what we shipped, what we learned and what comes next',
    ageHours: 170,
    paragraphs: [
      'Thank you all for coming. This quarter we opened two new offices and hired forty people, so if the face beside you is new, please say hello.',
      'We will keep the slides short and leave half the hour for your questions.',
    ],
  },
  {
    ageHours: 300,
    paragraphs: [
      '新品发布会\n大家好，欢迎来到现场。今天我们发布新产品，它更轻、更快，而且不需要网络也能使用。',
      '接下来，请让我为大家演示。',
    ],
  },
  {
    ageHours: 530,
    paragraphs: [
      'Lesson 4: the water cycle\nWhere does rain come from? Keep that question in mind while we boil this kettle.',
      'Watch the cold plate above the spout. Do you see the drops? You have just made a cloud, and now it is raining on my desk.',
    ],
  },
];
