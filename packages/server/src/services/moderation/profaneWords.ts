// Strong profanity and slurs in the languages of the catalogue's busiest borders,
// model-labelled. A comment's language is unknown, so add no term that is a name
// or an ordinary word elsewhere in Europe. A final `*` matches any ending.

export const PROFANE_WORDS: Record<string, string> = {
  albanian: 'qifsh* pidh pidhi pidhin bythqim*',
  bulgarianAndMacedonian:
    'шибан* путка путки путко копеле* педерас* майната ебам ебати еба еби ебаш курв*',
  czechAndSlovak:
    'kurva kurvo kurvy zkurv* skurv* piča piču piči píča píčo čurák* zmrd zmrde zmrdi kokoti buzerant*',
  dutch: 'klootzak* kankerlijer* kankerhoer* godverdomme',
  french: 'putain* connard* connasse* enculé* salope salopes merde',
  german:
    'arschl* arsch scheiß* scheiss* hurensohn* hurensöhne* wichser* fotze* schlampe schlampen ficken verfickt* schwuchtel* kanake* drecksau missgeburt*',
  greek:
    'μαλάκα* μαλακα μαλάκες γαμώ* γαμω* γαμημέν* πουτάν* πουταν* καριόλ* πούστη* malakas gamoto',
  hungarian:
    'bazmeg bazdmeg bazd baszd* kibaszott* fasz faszt faszom* faszfej* faszszop* geci kurvák seggfej* picsáb*',
  italian:
    'cazzo vaffanculo fanculo stronzo stronza stronzi coglion* puttana puttane frocio merda',
  polish:
    'kurw* skurw* wkurw* chuj* pierdol* spierdal* wypierdal* popierdol* jebać pojeb* gówn* cwel*',
  romanian: 'muie muist pizd* futu futut* căcat bulangi*',
  russianAndUkrainian:
    'хуй* хуе* хуё* хуя* нахуй похуй охуе* пизд* пізд* бля бляд* блять ебат* ебан* ёбан* ебал* заеб* уебок уебк* уебан* уёб* долбоеб* долбоёб* довбойоб* їбат* єбат* йобан* сука суки пидор* пидар* підор* підар* мудак* blyat* nahui nahuj',
  serbianCroatianAndBosnian:
    'jebem* jebi jebiga jebite jebo jebote jeben* jeban* jebat* jebal* odjeb* kurac kurca kurcu kurvin* pičk* picku pederu pederčin* govno govna šupak šupčin* јеб* одјеб* курац курца пичк* говно',
  spanish: 'mierda gilipollas maricón cabrón joder',
  turkish:
    'siktir* sikeyim sikerim siktiğim* orospu* amk amına amcık* amcik* yarrak* yarrağ* götveren* pezevenk* yavşak* ibne* kahpe*',
};
