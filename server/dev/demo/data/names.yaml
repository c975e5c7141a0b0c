# The parts from which players, fighters, drivers and referees are invented.
TR:
  men: Emir Kaan Baran Doruk Tuna Alp Eren Onur Sarp Yiğit Çınar Utku Bora Efe
  women: Defne Ece İrem Nehir Selin Duru Aslı Ceren
  surnames: Akdoğan Erdemli Karasu Tunalı Özbilen Sarıgül Yalçıner Demirsoy Aksoylu Işıldak Gürsel Koçyiğit Bozdağ Ertürk Çelebi Uysaler Taşdelen Önder
GB:
  men: Callum Ellis Rory Toby Lewis Owen Harvey Finley Miles Jude Reece Alfie
  women: Freya Imogen Maisie Holly Erin Phoebe Lucy Tess
  surnames: Ashworth Pemberton Hollis Whitlock Fenwick Radley Thorne Marlow Kendrick Oakes Prescott Lockyer Denholm Garside
US:
  men: Tyrell Mason Colby Darnell Wyatt Trent Jalen Brock Deon Carter Grady Malik
  women: Kayla Brooke Sydney Paige Jada Morgan Avery Riley
  surnames: Whitfield Calloway Brandt Mercer Sutter Holloway Decker Langston Pruitt Rainey Stanton Beckett Tolliver Ames
ES:
  men: Iker Adrián Hugo Nicolás Mateo Bruno Gael Unai Ramiro Joel Darío Tomás
  women: Lucía Inés Alba Nerea Carla Irene Noa Marta
  surnames: Olmedo Carranza Ibarrola Quintero Salcedo Montalvo Arriaga Beltrán Cifuentes Escudero Valcárcel Roldán Zamorano Peralta
IT:
  men: Matteo Dario Elia Tommaso Nicolò Fabio Pietro Enea Valerio Samuele Renzo Ettore
  women: Chiara Giulia Elisa Noemi Viola Marta Ilaria Greta
  surnames: Bellandi Castaldo Ferraresi Montanari Rovelli Santoro Tagliani Vitali Brunetti Lanzani Morandi Pagano Cattaneo Sorrenti
DE:
  men: Jannik Lennart Moritz Till Henrik Malte Finn Nils Jonas Arne Lasse Veit
  women: Lena Maren Svenja Nele Jule Frieda Merle Antonia
  surnames: Achterberg Brückner Dornbach Eichler Falkner Hagedorn Kessler Lindemann Rehberg Steinke Vogler Wendt Ostermann Thiele
FR:
  men: Mathis Loïc Bastien Enzo Rémi Noé Clément Yanis Gaëtan Maël Corentin Sacha
  women: Manon Élise Camille Maëlle Inès Chloé Léonie Margaux
  surnames: Aubertin Beaulieu Carpentier Delorme Fournel Gaillard Lachance Marchal Perrault Rochefort Tessier Vasseur Morvan Diallo
BR:
  men: Caio Davi Renan Otávio Murilo Tiago Heitor Vitor Ruan Breno Afonso Nuno
  women: Larissa Bruna Taís Lívia Rafaela Yasmin Joana Marina
  surnames: Valadares Teixeira Sampaio Queiroz Pacheco Nogueira Medeiros Lacerda Furtado Brandão Azevedo Tavares Rezende Peixoto
JP:
  men: Haruto Ren Sota Yuma Kaito Riku Daichi Itsuki Hayato Minato Asahi Koki
  women: Aoi Hina Mio Rin Yuna Akari Saki Nanami
  surnames: Kurosawa Morishita Hayakawa Fujimura Takamine Shiraishi Nagase Okabe Mizuno Kitahara Sugiura Arakawa Tachibana Uemura
