/** Counts the controls tapped and the values typed. A tap that only focuses a field is not counted. */
function createCountingUser(user) {
  const counts = { tapCount: 0, typedValueCount: 0 };
  const countTaps = action => name => {
    counts.tapCount++;
    return action(name);
  };
  return {
    counts,
    pressButton: countTaps(user.pressButton),
    selectTab: countTaps(user.selectTab),
    selectOption: countTaps(user.selectOption),
    fillFields(textByLabel) {
      counts.typedValueCount += Object.keys(textByLabel).length;
      return user.fillFields(textByLabel);
    },
    expectText: user.expectText,
  };
}

async function convertInquiry(user) {
  await user.selectTab('More');
  await user.pressButton('Inquiry form');
  await user.fillFields({
    Name: 'Harbour Lettings',
    Contact: '020 7946 0018',
    Message: 'Bath and kitchen. Key is under the mat.',
  });
  await user.pressButton('Save');
  await user.pressButton('Create project');
  await user.pressButton('Save');
}

async function measureRooms(user) {
  await user.pressButton('Add room');
  await user.selectOption('Bathroom');
  await user.fillFields({ Length: '2.4', Width: '1.9', 'Wall height': '2.4' });
  // A door opens at 0.80 × 2.00 m and a window at 1.20 × 0.80 m.
  await user.pressButton('Add door');
  await user.pressButton('Add');
  await user.pressButton('Add window');
  await user.pressButton('Add');
  await user.pressButton('Save');
  await user.pressButton('Move');

  await user.pressButton('Add room');
  await user.selectOption('Kitchen');
  await user.fillFields({ Length: '3.6', Width: '3.9' });
  await user.pressButton('Add corner');
  await user.fillFields({ Length: '1.8', Width: '1.5' });
  await user.pressButton('Add');
  await user.pressButton('Save');
  await user.expectText('33.98 m²');
}

async function saveEstimate(user, tileSize, prices) {
  await user.selectOption(tileSize);
  await user.fillFields(prices);
  await user.pressButton('Calculate');
  await user.pressButton('Save');
  await user.pressButton('Save');
}

async function estimateSurfaces(user) {
  await user.pressButton('Estimate');
  await saveEstimate(user, '600 × 600', {
    'Box price': '43.20',
    'Grout bag price': '12',
    'Labor rate': '35',
  });
  await user.expectText('13 boxes');
  await user.pressButton('Estimate walls');
  await saveEstimate(user, '600 × 300', {
    'Box price': '36',
    'Labor rate': '45',
  });
  await user.expectText('14 boxes');
}

async function shareQuote(user) {
  await user.pressButton('Create quote');
  await user.pressButton('Add line');
  await user.fillFields({ Description: 'Remove old tile', Amount: '380' });
  await user.pressButton('Add');
  await user.pressButton('Add discount');
  await user.pressButton('Add deposit');
  await user.fillFields({ 'Tax rate': '20', Discount: '5', Deposit: '30' });
  await user.pressButton('Save');
  await user.expectText('€3,237.25');
  await user.pressButton('Share');
  await user.pressButton('Share text');
  await user.expectText('Mark as sent?');
}

/** A bathroom and a kitchen, from an inquiry on an empty app to the shared quote. Runs in Jest and Playwright. */
export async function runReferenceJob(actions) {
  const user = createCountingUser(actions);
  await convertInquiry(user);
  await measureRooms(user);
  await estimateSurfaces(user);
  await shareQuote(user);
  return user.counts;
}

export const EXPECTED_COUNTS = { tapCount: 36, typedValueCount: 20 };

export const EXPECTED_SHARED_TEXT = `QUOTE Q-2027-001
For: Harbour Lettings
Issued: 12 Jan 2027
Valid until: 11 Feb 2027

• Floor tiling
   15.90 m² × €35.00 = €556.50
• Wall tiling
   18.08 m² × €45.00 = €813.60
• Floor tile 600 × 600
   13 boxes × €43.20 = €561.60
• Wall tile 600 × 300
   14 boxes × €36.00 = €504.00
• Floor grout
   1 bag × €12.00 = €12.00
• Wall grout
   1 bag × €12.00 = €12.00
• Remove old tile: €380.00

Before discount: €2,839.70
Discount 5%: −€141.99
Subtotal: €2,697.71
Tax 20%: €539.54
TOTAL: €3,237.25

Deposit 30%: €971.18
Balance: €2,266.07`;
