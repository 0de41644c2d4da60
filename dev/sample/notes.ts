import type { Sampler } from './sampler';

type Sample = [daysAgo: number, time: `${number}:${number}`, body: string];

// prettier-ignore
const NOTES: Sample[] = [
  [58, '19:05', '# Flat viewing\nThird floor, no lift, south-facing kitchen. Rent is €1,150 with heating. Tom came along and thinks the rent is fair.'],
  [51, '08:40', '# Moving in\nMeter readings on the day: electricity 40218, water 1177. The landlord is Helen Fischer. Rent is due on the 1st, and the deposit was two months of rent.\n\nSee [[Flat viewing]].'],
  [47, '21:10', '# Wi-Fi at the flat\nThe network is Kestrel and the password is amber-otter-52. The router is behind the bookshelf.'],
  [44, '07:30', '# Half marathon plan\nTwelve weeks to the half marathon in Porto.\n\n| Day | Run |\n| --- | --- |\n| Tuesday | Intervals, 6 × 800 m |\n| Thursday | Easy 8 km |\n| Sunday | Long run with Sam |'],
  [40, '16:20', '# Cell biology, lecture 1\nEvery cell has a membrane, cytoplasm and ribosomes. The membrane is a bilayer of phospholipids, about 7 nm thick.'],
  [37, '12:15', '# Books to read\n- [x] The Remains of the Day\n- [ ] Piranesi, which Ana says to read knowing nothing\n- [ ] The Book of Disquiet, before Lisbon'],
  [33, '16:25', '# Cell biology, lecture 2\nDiffusion across the membrane needs no energy. The sodium pump moves three sodium ions out through the membrane for every two potassium ions in.\n\nFollows [[Cell biology, lecture 1]].'],
  [30, '18:45', '# Lentil soup\nAna makes it like this.\n\n1. Soften an onion and two carrots.\n2. Add 250 g of red lentils, cumin and a litre of stock.\n3. Simmer for **25 minutes**, then add lemon.'],
  [27, '10:05', '# Pricing research\nTwo rivals raised prices last year, by 6% and 12%. Neither lost many customers. Maya thinks our pricing page hides the yearly plan.'],
  [26, '16:30', '# Cell biology, lecture 3\nMitochondria make ATP across their inner membrane. The folds of that membrane are called cristae. The exam covers lectures 1 to 6.'],
  [23, '09:50', '# Long run\n16 km along the river with Sam in 1:31. Left knee sore after 12 km, so new shoes before the half marathon. Sam is doing the half marathon too.'],
  [20, '20:15', '# Present ideas\n- Ana: a pottery class\n- Tom: the good coffee grinder\n- Mum: a framed photo from Porto'],
  [18, '11:30', '# Offsite ideas\nMaya wants somewhere warm with direct flights. Lisbon is cheaper than Madrid in spring. The budget is €900 a person.'],
  [15, '13:10', '# Boiler\nIf the pressure drops under 1 bar, open the blue valve until it reads 1.5. Helen Fischer pays for the service, so it does not come out of the rent.'],
  [12, '22:00', '# Where to eat in Lisbon\nAna lived in Lisbon for a year and says:\n\n> Skip the river front. Walk uphill until the menus are handwritten.\n\nGrilled sardines are best from June.'],
  [9, '08:20', '# Bike\nThe frame number is WBK4471902. Tyres take 5 bar. The next service is at 3,000 km.'],
  [7, '17:40', '# Support costs\nTickets doubled in two years while pricing stood still. Tom counts 41 hours a week on support. Bring this to the pricing review.\n\n[[Pricing research]]'],
  [4, '14:35', '# Call with Maya\nExisting accounts stay on the old price until June. Maya will check the wording about pricing with Daniel before anything about pricing goes out.'],
  [3, '21:25', '# Packing for Lisbon\n- [x] Passport\n- [ ] Running shoes\n- [ ] Charger and the long cable\n- [ ] Rain jacket\n\nDinner: [[Where to eat in Lisbon]]'],
  [2, '18:02', 'Gate code\nIt is 7781'],
  [56, '12:30', '# Measuring the flat\nThe bedroom is 3.4 by 4.1 m. Nothing wider than 78 cm gets through the door of the flat.\n\n[[Moving in]]'],
  [54, '17:15', '# Van for the move\nTom can borrow one on Saturday, as long as it is back by six.'],
  [49, '20:30', '# Insurance for the flat\nContents are covered up to €20,000. Tell them if the flat is empty for more than 60 days. Helen Fischer wants a copy.'],
  [46, '09:10', '# Pricing interviews\nFive customers, twenty minutes each. None of them could explain our pricing back to us.\n\n[[Pricing research]]'],
  [43, '18:20', '# Paint for the flat\nChalk white in the hall, sage in the kitchen. Ten litres does the whole flat, and Helen Fischer has agreed.'],
  [42, '07:45', '# Intervals\nSix laps with Sam, from 3:52 down to 3:41. Start slower next time.'],
  [39, '11:00', '# Hiring\nMaya wants a second designer by summer. Ask for work that shipped.'],
  [36, '19:40', '# Cell drawings\nLabel the nucleus, the Golgi body and the vacuole. Only a plant cell has a wall.'],
  [34, '10:25', '# Pricing page\nMaya says to lead with the yearly plan, and put the pricing table above the quotes.'],
  [32, '21:50', '# Films to see\nAna says *Perfect Days* first, then *Past Lives*.'],
  [29, '08:05', '# Stretches\nSam does these after every run.\n\n- Calves against a wall\n- Hip flexors, a minute each side'],
  [28, '15:30', '# Microscope practical\nOnion skin in iodine, at 400 times. Each cell was about 0.3 mm long, with the cell wall easy to see.'],
  [25, '22:15', '# Getting around Lisbon\nOne card covers the metro, trams and ferries. Tram 28 is empty before eight.'],
  [24, '14:00', '# Student pricing\nHalf off with a university address. Review student pricing after a year.\n\n[[Pricing page]]'],
  [22, '19:00', '# Plants for the flat\nBasil on the kitchen sill, and a fern for the darkest corner of the flat.\n\n[[Paint for the flat]]'],
  [19, '16:45', '# Roadmap\nMaya puts offline sync first and team folders second.'],
  [17, '20:10', '# Views in Lisbon\nThe terrace above the castle at sunset, or the ferry back across the river after dark.'],
  [16, '12:50', '# Lent out\nTom has the drill and the big suitcase.'],
  [14, '17:20', '# Cell flashcards\nLysosomes digest what the cell no longer needs. Ribosomes build proteins.'],
  [11, '07:15', '# Race day\nMeet Sam at the bag drop an hour before. Nothing new for breakfast.'],
  [10, '21:05', '# A rainy day in Lisbon\nThe tile museum, then the aquarium. Most museums close on Mondays.'],
  [8, '18:30', '# Birthday dinner\nA table for six at half past seven. Ana must not find out.'],
];

const FACTS: Sample[] = [
  [35, '12:40', 'Ana is allergic to walnuts'],
  [21, '09:12', 'My passport is in the blue folder in the hall'],
  [6, '07:55', 'My locker at the pool is number 214'],
  [0, '09:15', 'The spare key is with Tom'],
];

export async function addSampleNotes({ services, backThen }: Sampler) {
  for (const [kind, samples] of [
    ['note', NOTES],
    ['fact', FACTS],
  ] as const) {
    for (const [place, [daysAgo, time, body]] of samples.entries()) {
      const id = `sample-${kind}-${place}`;
      await backThen(daysAgo, time, () => services.notes.create({ id, kind, body }));
    }
  }
}
