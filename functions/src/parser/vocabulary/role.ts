/** What a term does in a sentence. A term has every role under which a table lists it. */
export type Role = GrammarRole | NumberRole | TimeRole | DirectionRole | RestraintRole | SplitRole | ChatRole;

type GrammarRole =
  | 'filler' // Removed before parsing: "um".
  | 'stopword' // Has no effect, and never starts or ends a note: "the".
  | 'article' // "a".
  | 'determiner' // "my".
  | 'genitive' // "of".
  | 'separator' // Ends a clause: ",".
  | 'conjunction' // Ends a clause, or joins the parts of a number: "and".
  | 'sentenceBreak' // The preferred boundary between entries: "then".
  | 'purposeMarker' // Introduces what an amount was for: "on".
  | 'beneficiaryMarker' // "for".
  | 'recipientMarker' // "to".
  | 'sourceMarker'; // "from".

type NumberRole =
  | 'scale' // Multiplies the number before it: "thousand".
  | 'needsCoefficient' // A scale that is not a number on its own: "k".
  | 'dualConstruct' // A scale that counts twice when it stands alone before a currency: "ألفا".
  | 'ordinal' // "third".
  | 'ordinalSuffix' // "th".
  | 'decimalPoint' // "point".
  | 'minus' // Subtracts a fraction: "إلا".
  | 'dash'
  | 'rangeMarker' // Joins two figures of which neither is the amount: "or".
  | 'percent'
  | 'unit' // The number before it is a quantity: "kg".
  | 'plural' // An Arabic plural with no plural ending: "فواتير".
  | 'collective' // Names a kind of purchase, and is not counted: "groceries".
  | 'label' // The number after it is an identifier: "size".
  | 'account' // Four digits after it identify a card: "card".
  | 'modelName' // A small number after it is a model: "iphone".
  | 'numberedName' // The number after it is an identifier when an amount follows: "bus".
  | 'venueType' // The number after it may be the venue's name: "cafe".
  | 'pricePrefix' // The number after it is an amount: "came to".
  | 'referencePrefix' // The amount after it was not paid: "instead of".
  | 'referenceSuffix' // The amount before it was not paid: "off".
  | 'includedPrefix' // The amount after it is part of the previous one: "including".
  | 'surcharge' // Adds to the previous amount: "tip".
  | 'addition' // "plus".
  | 'total'
  | 'each' // Marks a unit price that needs a count.
  | 'pricedUnit' // With an article, marks the amount before it as a unit price: "80 a night".
  | 'rate' // Marks a unit price whose count may be 1: "الكيلو".
  | 'ratePrefix' // Marks the amount after it as a unit price: "@".
  | 'times' // "x".
  | 'correction' // "I mean".
  | 'hesitation' // A correction only when nothing but a new value follows: "no".
  | 'costly'; // Rarely costs under 100, so "twelve fifty" may be 1250.

type TimeRole =
  | 'hourMarker' // "الساعة".
  | 'timePreposition' // "at".
  | 'clockSuffix' // "pm".
  | 'dayPart' // "morning".
  | 'dayMarker' // The number after it is a day of the month: "يوم".
  | 'hijriMonth'
  | 'agoPrefix'
  | 'agoSuffix'
  | 'futurePrefix' // Before a duration, gives a future date: "in".
  | 'previous' // "last".
  | 'next'
  | 'future' // "tomorrow".
  | 'tomorrow' // The day that a question about the budget can name besides today.
  | 'vaguePast'; // "last week".

type DirectionRole =
  | 'payVerb' // Its object is money: "spent".
  | 'buyVerb' // Its object is goods: "ordered".
  | 'chargeVerb' // A `payVerb` whose subject takes the user's money: "charged".
  | 'getVerb' // Income when its object is money, else an expense: "got".
  | 'findVerb' // A `getVerb` whose priced object may not have been bought: "found".
  | 'transferVerb' // Its direction depends on its subject and object: "sent".
  | 'incomeVerb' // "earned".
  | 'earnVerb' // An `incomeVerb` whose subject gets the money: "collected".
  | 'arrivalVerb' // Its subject may be income, a bill or a price: "hit".
  | 'sellVerb'
  | 'thirdPerson' // An Arabic verb whose subject may follow it: "دفع".
  | 'firstPerson' // An Arabic verb that is also "I": "دفعت".
  | 'incomeNoun' // "bonus".
  | 'paidWork' // Income for it is filed under salary: "project".
  | 'expenseNoun' // "expense".
  | 'pocketMoney' // An `expenseNoun` that is income when it is from a person: "مصروف".
  | 'charge' // Receiving one is an expense: "bill".
  | 'gratuity' // Getting one is income: "tip".
  | 'ownTransfer' // Neither income nor an expense: "withdrew".
  | 'ownAccount' // "savings".
  | 'internalTransfer' // An `ownTransfer` or `ownAccount` that involves no other party: "ATM".
  | 'payment' // Income when it is "from" someone: "transfer".
  | 'objectPronoun' // Refers to goods that were already named, alone or attached to a verb: "it", "خدتها".
  | 'selfObject' // "me".
  | 'person' // "brother".
  | 'thirdPartyPronoun' // "they".
  | 'incomeSource' // A person who pays the user: "client".
  | 'employer' // "the company".
  | 'employee' // A person whom the user pays: "maid".
  | 'workCost' // "business trip".
  | 'workPurpose' // "للشغل".
  | 'reimbursement'
  | 'allEntries' // "both".
  | 'personalCost'; // "not for work".

type RestraintRole =
  | 'plan' // "going to".
  | 'negator' // Negates a verb that follows: "never".
  | 'approximator' // Negates a verb, but only rounds an amount: "almost".
  | 'cancellation' // Negates the entry on its own: "waived".
  | 'statement' // Introduces a figure that is not a transaction: "budget".
  | 'remark' // Without a past-tense verb, and outside an aside, leaves open whether money moved: "cheapest".
  | 'hedge' // A `remark` that also applies as the last word of an aside: "probably".
  | 'nonPayment' // A `remark` that applies anywhere, because it says that no money moved: "sold out".
  | 'counterfactual' // A `cancellation`, except in an aside with no money verb: "should have".
  | 'bound' // A `remark` only directly before the amount: "under".
  | 'boundSuffix' // A `remark` only directly after the amount: "short".
  | 'frequency' // A `remark` only after the amount: "monthly".
  | 'postponement' // A future date, except at the start of a clause: "later".
  | 'instruction' // A `statement`, except as the last noun of a compound: "set", "Lego set".
  | 'balance' // A `statement`, even after "got": "to last".
  | 'debtPrefix' // Opens a debt when an amount follows: "عليا".
  | 'habit' // "usually".
  | 'completedVerb' // Reports one payment even beside a habit or a future date: "paid".
  | 'baseVerb' // A money verb that is not in the past tense: "buy".
  | 'verbalNoun' // A `baseVerb` that is also a noun: "purchase".
  | 'presentCopula' // Before an amount, states a price: "is".
  | 'priceChange' // Before an amount, states a new price: "صار".
  | 'copula' // "is".
  | 'question'
  | 'amountQuestion' // "how much".
  | 'questionMark'
  | 'logCommand'; // "add".

type SplitRole =
  | 'split'
  | 'weakSplit' // A split only when people are named: "shared".
  | 'halves' // A split between two: "50/50".
  | 'unequalShare'
  | 'partOfAmount' // "of it".
  | 'self' // "I".
  | 'payerPronoun' // "him".
  | 'selfPossessive' // "my".
  | 'payerPossessive' // "his".
  | 'reflexive' // "himself".
  | 'onBehalfMarker' // Introduces the person whose cost was paid: "for", "عن".
  | 'givenName' // An ordinary word that is also a name, and so can be a new member: "bill".
  | 'us'
  | 'everyone'
  | 'amongMarker' // Lists all who share: "between".
  | 'withMarker' // Lists who shares besides the payer.
  | 'exceptMarker'
  | 'absence' // Excludes the name before it: "wasn't there".
  | 'payerPrefix' // "paid by".
  | 'headCount' // The number before it counts people: "ways".
  | 'repayment';

type ChatRole =
  | 'undo'
  | 'appCommand' // As the first word, asks for something other than an entry: "search".
  | 'edit' // "make that".
  | 'editOpener' // An `edit` only as the first word: "غير".
  | 'newEntry' // Makes "sorry, lunch was 12" an entry instead of a correction: "forgot".
  | 'backReference' // "that was".
  | 'presentReference' // "it's".
  | 'remaining'
  | 'budget' // "daily limit".
  | 'monthBudget' // In a question with no period, refers to the month: "over budget".
  | 'budgetChange' // "raise".
  | 'savings' // "saved".
  | 'affordability'
  | 'debt'
  | 'categoryName' // Names a whole category, and not an item in it: "dining".
  | 'detailQuestion' // Asks for something other than a sum: "when did".
  | 'ranking' // Asks for the largest entry or category, which no action answers: "the most".
  | 'report' // "summary".
  | 'greeting'
  | 'thanks'
  | 'help';
