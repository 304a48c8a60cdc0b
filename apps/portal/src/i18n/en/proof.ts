export default {
  reading: {
    uploading: 'Sending… {{percent}}%',
    reading: 'Reading the details…',
    all: 'We filled in the details from your receipt. Check them before you send.',
    some: 'We read some details from your receipt. Check the others.',
    none: 'We could not read the details. Fill them in below.',
    read: 'From the photo',
    unread: 'Not read. Check it',
    differs: 'The photo shows {{value}}. Use that',
  },
  check: {
    title: 'The photo',
    reading: 'Reading the photo…',
    failed: 'The photo could not be read just now. Try again',
    illegible: 'Nothing could be read from the photo. Compare it by eye.',
    disagrees: 'The photo does not agree with this claim.',
    caution: 'A photo does not show that the money arrived.',
    field: {
      amount: 'Amount',
      transferDate: 'Date',
      bankReference: 'Reference',
      account: 'Our account',
    },
    agrees: 'Agrees',
    differs: 'Shows {{value}}',
    unread: 'Not read',
    account: { agrees: 'Named', differs: 'Names another', unread: 'Not found' },
  },
  flag: {
    duplicate: 'Same reference and amount as a payment on {{date}} ({{status}}). Compare',
    same_photo: '{{name}} sent the same photo on {{date}} ({{status}}). Compare',
    same_photo_elsewhere:
      'The same photo was sent to another branch. Ask an owner to compare them.',
    same_reference: '{{name}} gave the same reference on {{date}} ({{status}}). Compare',
  },
};
