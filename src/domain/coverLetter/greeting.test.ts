import { applyGreeting, removeGreeting } from './greeting';

function addressLetter(body: string, addressee: string, savedAddressee = '') {
  return applyGreeting(body, { addressee, savedAddressee, salutation: 'Dear' });
}

describe('applyGreeting', () => {
  it('adds a greeting to a letter without one', () => {
    expect(addressLetter('I am applying.', 'Mr Chen')).toBe('Dear Mr Chen,\n\nI am applying.');
  });

  it('adds a greeting before a first word that only starts like a salutation', () => {
    expect(addressLetter('Hi-tech work suits me.', 'Mr Chen')).toBe('Dear Mr Chen,\n\nHi-tech work suits me.');
  });

  it('adds nothing without an addressee', () => {
    expect(addressLetter('I am applying.', '')).toBe('I am applying.');
  });

  it.each(['Hello team!', 'To whom it may concern', 'Sehr geehrte Damen und Herren,', 'Sehr geehrter Herr Chen'])(
    'keeps the greeting "%s"',
    (greeting) => {
      expect(addressLetter(`${greeting}\n\nText`, 'Mr Chen')).toBe(`${greeting}\n\nText`);
    },
  );

  it('replaces the generic addressee of a starter', () => {
    expect(addressLetter('Dear Hiring Manager,\n\nText', 'Mr Chen', 'Mr Chen')).toBe('Dear Mr Chen,\n\nText');
  });

  it('replaces the saved addressee in the greeting only', () => {
    expect(addressLetter('Hi Sam,\n\nSam Lee referred me.', 'Ira', 'Sam')).toBe('Hi Ira,\n\nSam Lee referred me.');
  });

  it.each(['Subject: Application', '9 January 2027\nAcme Ltd', 'To,\nThe Manager,'])(
    'replaces the addressee of a greeting beneath %j',
    (letterhead) => {
      const body = addressLetter(`${letterhead}\n\nDear Ms Ito,\n\nText`, 'Mr Chen', 'Ms Ito');

      expect(body).toBe(`${letterhead}\n\nDear Mr Chen,\n\nText`);
    },
  );

  it.each(['Madame', 'Estimada Sra.', 'Prezada Sra.'])('finds the greeting %j beneath an address', (salutation) => {
    const body = addressLetter(`Madame la Directrice\nAcme\n\n${salutation} Ito,\n\nText`, 'Chen', 'Ito');

    expect(body).toBe(`Madame la Directrice\nAcme\n\n${salutation} Chen,\n\nText`);
  });

  it('does not take a French closing formula for the greeting', () => {
    const text = 'Veuillez agréer,\nMadame,\nmes salutations.';

    expect(addressLetter(`Bonjour Mme Ito,\n\n${text}`, 'Mme Chen', 'Mme Ito')).toBe(`Bonjour Mme Chen,\n\n${text}`);
  });

  it('keeps a shortened name while the addressee is unchanged', () => {
    expect(addressLetter('Dear Ms Ito,\n\nText', 'Ms Yui Ito', 'Ms Yui Ito')).toBe('Dear Ms Ito,\n\nText');
  });

  it('replaces a shortened name when the addressee changes', () => {
    expect(addressLetter('Dear Ms Ito,\n\nText', 'Mr Chen', 'Ms Yui Ito')).toBe('Dear Mr Chen,\n\nText');
  });

  it('replaces the whole name when the saved addressee is only its start', () => {
    expect(addressLetter('Dear Christopher,\n\nText', 'Mr Chen', 'Chris')).toBe('Dear Mr Chen,\n\nText');
  });

  it('keeps a greeting that only starts like the generic addressee', () => {
    expect(addressLetter('Dear Hiring Managers,\n\nText', 'Mr Chen')).toBe('Dear Hiring Managers,\n\nText');
  });

  it('replaces the saved addressee in a script without spaces', () => {
    expect(addressLetter('尊敬的王经理：\n\n正文', '李经理', '王经理')).toBe('尊敬的李经理：\n\n正文');
  });

  it('stops greeting a saved addressee that was cleared', () => {
    expect(addressLetter('Dear Ms Ito,\n\nText', '', 'Ms Ito')).toBe('Dear Hiring Manager,\n\nText');
  });

  it('replaces a German greeting whose addressee was cleared with genericGreeting', () => {
    const options = { addressee: '', savedAddressee: 'Frau Weber', salutation: '', genericGreeting: 'Guten Tag,' };

    expect(applyGreeting('Sehr geehrte Frau Weber,\n\nText', options)).toBe('Guten Tag,\n\nText');
  });

  it('removes a cleared greeting in a language that has no genericGreeting', () => {
    expect(addressLetter('尊敬的王经理：\n\n正文', '', '王经理')).toBe('正文');
  });

  it('inserts the addressee "$&" as typed', () => {
    expect(addressLetter('Dear Hiring Manager,\n\nText', '$&')).toBe('Dear $&,\n\nText');
  });
});

describe('removeGreeting', () => {
  it('returns the text after the greeting', () => {
    expect(removeGreeting('Dear Ms Ito,\n\nI am applying.')).toBe('I am applying.');
  });

  it('keeps a first word that only starts like a salutation', () => {
    expect(removeGreeting('Hiring well matters.')).toBe('Hiring well matters.');
  });
});
