- number: 190
  text: Wo liegt eine Tonne wie diese?
  correct: In der Mitte eines Schifffahrtswegs.
  distractors:
    - An der Backbordseite eines Fahrwassers.
    - Über einer einzelnen Gefahrenstelle.
    - Am Rand einer Reede.
  explanation: Senkrechte rot-weiße Streifen und ein roter Ball stehen für sicheres Wasser ringsum. Solche Tonnen bezeichnen die Mitte von Schifffahrtswegen und die Zufahrt zu Fahrwassern.

- number: 191
  text: Im Watt steht dieses Zeichen. Was markiert es?
  correct: Den Steuerbordrand des Fahrwassers.
  distractors:
    - Den Backbordrand des Fahrwassers.
    - Die tiefste Stelle des Fahrwassers.
    - Ein Hindernis mitten im Fahrwasser.
  explanation: Ein Besen abwärts ist oben schmal und unten breit, genau wie der grüne Kegel. Beide bezeichnen die Steuerbordseite des Fahrwassers.

- number: 192
  text: Du läufst von See in ein Wattfahrwasser ein. Wie passierst du solche Zeichen?
  correct: Ich lasse sie an Backbord.
  distractors:
    - Ich lasse sie an Steuerbord.
    - Beliebig, sie stehen in der Mitte.
    - Weiträumig, sie stehen auf Wracks.
  explanation: Stangen mit Besen aufwärts und Pricken, deren Zweige nach oben auseinandergehen, bezeichnen die Backbordseite. Von See kommend liegen sie links.

- number: 193
  text: Was bezeichnen diese Schifffahrtszeichen?
  correct: Die Steuerbordseite, von See kommend also rechts.
  distractors:
    - Die Steuerbordseite, von See kommend also links.
    - Die Backbordseite, von See kommend also links.
    - Die Backbordseite, von See kommend also rechts.
  explanation: Grün, spitze Form, Kegel und Besen abwärts gehören zur Steuerbordseite des Fahrwassers. Sie liegt rechts, wenn du von See einläufst.

- number: 194
  text: Du fährst an diesen Zeichen entlang. Wo im Fahrwasser bist du?
  correct: An seiner Backbordseite.
  distractors:
    - An seiner Steuerbordseite.
    - Auf seiner Mittellinie.
    - An einer Abzweigung.
  explanation: Rot, stumpfe Form, Zylinder und Besen aufwärts gehören zur Backbordseite des Fahrwassers. Sie liegt links, wenn du von See einläufst.

- number: 195
  text: Diese Tonne liegt an einer Abzweigung. Welche Seiten bezeichnet sie?
  correct: Steuerbord im durchgehenden, Backbord im abzweigenden Fahrwasser.
  distractors:
    - Backbord im durchgehenden, Steuerbord im abzweigenden Fahrwasser.
    - Steuerbord im durchgehenden und auch im abzweigenden Fahrwasser.
    - Backbord im durchgehenden und auch im abzweigenden Fahrwasser.
  explanation: 'Die Grundfarbe gilt für das durchgehende Fahrwasser: Grün ist Steuerbord. Das rote Band zeigt die Backbordseite des abzweigenden oder einmündenden Fahrwassers.'

- number: 196
  text: Ein Nebenfahrwasser mündet bei dieser Tonne ein. Wie liest du sie?
  correct: Backbord im durchgehenden, Steuerbord im einmündenden Fahrwasser.
  distractors:
    - Steuerbord im durchgehenden, Backbord im einmündenden Fahrwasser.
    - Backbord im durchgehenden und auch im einmündenden Fahrwasser.
    - Steuerbord im durchgehenden und auch im einmündenden Fahrwasser.
  explanation: 'Die Grundfarbe gilt für das durchgehende Fahrwasser: Rot ist Backbord. Das grüne Band zeigt die Steuerbordseite des abzweigenden oder einmündenden Fahrwassers.'

- number: 198
  text: Steuerbordtonnen leuchten als Blitz- oder Funkelfeuer. Welches Feuer ist dort außerdem üblich?
  correct: Ein grünes unterbrochenes Feuer in Gruppen.
  distractors:
    - Ein rotes unterbrochenes Feuer in Gruppen.
    - Ein grünes Festfeuer ohne Verdunkelung.
    - Ein grünes Blinkfeuer mit langen Blinken.
  explanation: Das Feuer hat die Farbe der Tonne, an Steuerbord also Grün. Als Kennung dienen Blitz, Funkel oder unterbrochenes Feuer in Gruppen.

- number: 199
  text: Du suchst nachts die Backbordtonnen. Nach welchen Feuern hältst du Ausschau?
  correct: 'Rot: Blitz, Funkel oder unterbrochen in Gruppen.'
  distractors:
    - 'Grün: Blitz, Funkel oder unterbrochen in Gruppen.'
    - 'Rot: Blitz, Funkel oder Festfeuer.'
    - 'Rot: Blitz, Funkel oder Blink.'
  explanation: 'Das Feuer hat die Farbe der Tonne, an Backbord also Rot. Die Kennungen sind dieselben wie an Steuerbord: Blitz, Funkel oder unterbrochenes Feuer in Gruppen.'
