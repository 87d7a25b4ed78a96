import assert from "node:assert/strict";
import { test } from "node:test";
import { distanceBetween } from "../../../domain/formats/distance.js";
import { describeSkipped, readPlaces } from "./readPlaces.js";

async function read(lines, encoding = "utf8") {
  const lists = {};
  const keep = (list, place) => (lists[list.id] ??= { ...list, places: [] }).places.push(place);
  const source = Buffer.from(lines.join("\r\n"), encoding);
  const result = await readPlaces(source, { fileName: "Places.csv", keep });
  return { ...result, lists: Object.values(lists) };
}

const namesAndKinds = ({ lists }) =>
  lists.flatMap((list) => list.places.map(({ name, kind }) => [name, kind]));

const SCHOOL_HEADING =
  '"URN","EstablishmentName","TypeOfEstablishment (name)","EstablishmentStatus (name)","PhaseOfEducation (name)"';

test("the schools register keeps open schools, and converts their grid references", async () => {
  const result = await read(
    [
      `${SCHOOL_HEADING},"Easting","Northing"`,
      '1,"St Ren\xe9\x92s School","Academy","Open","Middle deemed primary",435669,121581',
      '2,"Mill Lane","Other independent school","Open, but proposed to close","Not applicable",435000,121000',
      '3,"Old School","Academy","Closed","Primary",435000,121000',
      '4,"New School","Academy","Proposed to open","Primary",435000,121000',
      '5,"Test University","Higher education institutions","Open","Not applicable",435000,121000',
      '6,"Unplaced School","Academy","Open","Primary",0,0',
    ],
    "latin1",
  );
  assert.deepEqual(namesAndKinds(result), [
    ["St René’s School", "primary"],
    ["Mill Lane", "independent"],
  ]);
  // NaPTAN gives this point both ways.
  assert.ok(distanceBetween(result.lists[0].places[0], { lat: 50.99253, lng: -1.49314 }) < 3);
  assert.match(result.lists[0].credit, /Department for Education.*Open Government Licence/);
  assert.deepEqual(describeSkipped(result.skipped), [
    "2 skipped: not open (rows 4, 5)",
    "1 skipped: not a school (row 6)",
    "1 skipped: no position (row 7)",
  ]);
});

test("the schools download without coordinates is refused, naming the right one", async () => {
  const file = [SCHOOL_HEADING, '1,"Mill Lane","Academy","Open","Primary"'];
  await assert.rejects(read(file), /has no coordinates.*edubasealldata/);
});

test("NaPTAN keeps the stops in use, in one list for each area", async () => {
  const result = await read([
    "ATCOCode,CommonName,Easting,Northing,Longitude,Latitude,StopType,Modification,Status",
    "1900A,Mill Lane,,,-1.49,50.99,BCT,new,active",
    "1900B,Gone,,,-1.49,50.99,BCT,delete,inactive",
    "1900C,Station Entrance,,,-1.49,50.99,RSE,new,active",
    "9100D,Testbury Rail Station,435669,121581,,,RLY,new,active",
  ]);
  assert.deepEqual(namesAndKinds(result), [
    ["Mill Lane", "bus"],
    ["Testbury Rail Station", "rail"],
  ]);
  assert.deepEqual(
    result.lists.map((list) => list.id),
    ["naptan-190", "naptan-910"],
  );
});

test("Retail Points tells small shops from supermarkets", async () => {
  const result = await read([
    "\ufeffid,retailer,store_name,long_wgs,lat_wgs,size_band",
    '1,Corner,Corner Testbury,-1.49,50.99,"< 3,013 ft2 (280m2)"',
    '2,Basket,Basket Testbury,-1.49,50.99,"3,013 < 15,069 ft2 (280 < 1,400 m2)"',
    '3,Costco,Costco Testbury,-1.49,50.99,"30,138 ft2 > (2,800 m2)"',
  ]);
  assert.deepEqual(namesAndKinds(result), [
    ["Corner Testbury", "convenience"],
    ["Basket Testbury", "supermarket"],
  ]);
});

test("an operator's own list reads the same however it was saved", async () => {
  const place = { category: "shop", kind: null, name: "Café", lat: 51.06, lng: -1.3 };
  const files = [
    ["category,name,lat,lng", "shop,Café,51.06,-1.3"],
    ["Our places", "", "Name;Longitude;Latitude;Category", " Café ;\u22121,3;51,06;Shops", ";;;"],
  ];
  for (const file of files) {
    assert.deepEqual((await read(file)).lists, [
      { id: "file-places.csv", credit: null, places: [place] },
    ]);
  }
});

test("a faulty row is skipped with its cause, and a mostly faulty file is refused", async () => {
  const heading = "category,name,lat,lng,easting,northing";
  const faults = {
    "shop,A,-1.3,51.06": "latitude and longitude swapped",
    "shop,A,48.85,2.35": "outside the UK",
    "shop,A,51.06,": "unreadable position",
    "shop,A,,,547.372,179.055": "unreadable position",
    "shop,,51.06,-1.3": "no name",
    [`shop,${"A".repeat(201)},51.06,-1.3`]: "a name of over 200 characters",
    "shop,A,B,51.06,-1.3,1,2": "more cells than headings",
  };
  for (const [row, cause] of Object.entries(faults)) {
    const { skipped } = await read([heading, "shop,Good,51,0", row]);
    assert.deepEqual([...skipped], [[cause, [3]]]);
  }
  const garbled = [heading, "shop,Good,51,0", ...Object.keys(faults)];
  await assert.rejects(read(garbled), /Most rows cannot be read/);
});
