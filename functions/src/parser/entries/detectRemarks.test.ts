import { parseEntryAmounts } from '../../../../tests/support/parseText';

describe('remarks that hold an amount', () => {
  it.each([
    ['an opinion on a price', '12 dollars for a sandwich is insane'],
    ['a route number', 'bus 42 was late'],
    ['a unit price', 'الطماطم ب 12 للكيلو'],
    ['a new price', 'الهيل صار الكيلو ب 120'],
    ['a valuation', 'car worth 8000'],
    ['a debt', 'علي 500 لاحمد'],
    ['a balance after "got"', 'got 20 dollars to last the week'],
    ['an unknown auxiliary', 'itching to buy a couch for 300'],
    ['an unknown sentence', 'zorba blorp snarf quux frobs the taxi 20'],
    ['a hedge', 'new tires probably 600'],
    ['an Arabic hedge', 'غالبا 200 للدكتور'],
    ['a reported price', 'سمعت ان الايفون ب 5000'],
    ['a wish', 'wishlist airpods 180'],
    ['an unpaid bill', 'water bill overdue 60'],
    ['a bill that is owed', 'عليا فاتورة 400'],
    ['a bound before the amount', 'short 200 on rent'],
    ['a bound after the amount', '50 short for the electric bill'],
    ['a recurring price', 'rent 1200 a month'],
    ['an Arabic recurring price', 'النادي 250 بالشهر'],
    ['an aside that refuses the purchase', 'the shoes were 55 but I left them'],
    ['an aside that is undecided', "sofa 600 can't decide"],
    ['a hedge that closes the message', 'tires 600, probably'],
    ['an appraisal of an offer', 'flight 400 seems steep'],
    ['a purchase that would have happened', 'shoes 80 would have bought them'],
    ['a negated verb with an object pronoun', 'جزمة 300 بس ما اخذتها'],
    ['a negated passive verb', 'الكهربا 90 ما اندفعت'],
    ['an opinion on the price of a definite item', 'الجاكيت ب 400 غالي'],
    ['an unknown present-tense verb', 'يحسبون التذكرة ب 500'],
    ['an unknown future verb', 'سأزور الطبيب 200'],
    ['a future verb before a hedge', 'بصلح المضخه الاسبوع الجاي يمكن 30'],
    ['a duration from now', 'dentist in two weeks 150'],
    ['an Arabic duration from now', 'الدكتور بعد اسبوعين 300'],
    ['a postponed payment', 'paying rent later 1200'],
    ['a recurring payment in the present tense', 'i spend 100 a week on gas'],
    ['a frequency after the amount', 'ايجار 3000 شهريا'],
    ['the total of a period', 'spent 500 so far this month'],
    ["another person's debt", 'خالد عليه 100'],
    ['a command to the app', 'search coffee 4'],
    ['talk about an earlier message', 'you logged 50 instead of 15'],
    ['a hedged amount beside an entry', 'coffee 4, zorba maybe 9'],
  ])('logs nothing for %s', (_, text) => {
    expect(parseEntryAmounts(text)).toEqual([]);
  });

  it.each([
    ['20 worth of gas', 20],
    ['I buy fuel 50', 50],
    ['zorba top up 20 for the bus', 20],
    ['2 كيلو لحم الكيلو ب 60', 120],
    ['صار بنشر ب 20', 20],
    ['spent maybe 30 on dinner', 30],
    ['paid the overdue water bill 60', 60],
    ['short taxi ride 8', 8],
    ['spent 200 in 3 days', 200],
    ['later lunch 12', 12],
    ['show tickets 40', 40],
    ['let me add coffee 4', 4],
    ['monthly bus pass 40', 40],
    ['paid rent this month 1200', 1200],
    ['اشتريت جاكيت ب 400 غالي', 400],
    ['على الكهرباء 400', 400],
    ['غدا مع ياسر 50', 50],
  ])('still reads "%s" as %d', (text, amount) => {
    expect(parseEntryAmounts(text)).toEqual([amount]);
  });
});

describe('entries with an aside', () => {
  it.each([
    ['a contrasting clause', 'coffee 15 but it was cold'],
    ['an Arabic contrasting clause', 'قهوة 15 بس كانت باردة'],
    ['a negated verb that is not about money', "earbuds 15 don't tell my wife"],
    ['an opinion', 'latte 15 too much sugar'],
    ['an Arabic opinion', 'غدا 15 غالي بس لذيذ'],
    ['a hedge inside the aside', 'gym 15 hopefully i actually go'],
    ['a regret', 'uber 15 should have walked'],
    ['many unknown words', 'lunch 15 waiter super rude slow grumpy clueless'],
    ['a comment on a definite item', 'القهوة ب 15 تجنن'],
    ['a comment on another item', 'coffee 15 and the croissant looked sad'],
    ['an Arabic comment on another item', 'سينما 15 والفلم طلع خايس'],
    ['an unknown word after a merchant', 'البيك مسحب 15'],
    ['a pause to check the amount', 'groceries were, let me check, 15'],
  ])('logs the entry with %s', (_, text) => {
    expect(parseEntryAmounts(text)).toEqual([15]);
  });
});
