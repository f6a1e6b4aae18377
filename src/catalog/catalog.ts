import baconPeaGnocchi from "./dinners/bacon-pea-gnocchi.json";
import beansOnToast from "./dinners/beans-on-toast.json";
import blackBeanQuesadillas from "./dinners/black-bean-quesadillas.json";
import chickenPepperTrayBake from "./dinners/chicken-pepper-tray-bake.json";
import chickpeaSpinachCurry from "./dinners/chickpea-spinach-curry.json";
import dumplingSoup from "./dinners/dumpling-soup.json";
import eggFriedRice from "./dinners/egg-fried-rice.json";
import fishFingerSandwich from "./dinners/fish-finger-sandwich.json";
import greekChickpeaSalad from "./dinners/greek-chickpea-salad.json";
import halloumiCouscous from "./dinners/halloumi-couscous.json";
import hamEggFold from "./dinners/ham-egg-fold.json";
import hamMushroomPizza from "./dinners/ham-mushroom-pizza.json";
import honeySoyChickenNoodles from "./dinners/honey-soy-chicken-noodles.json";
import jacketPotato from "./dinners/jacket-potato.json";
import macAndCheese from "./dinners/mac-and-cheese.json";
import misoSalmon from "./dinners/miso-salmon.json";
import mushroomRisotto from "./dinners/mushroom-risotto.json";
import peanutNoodles from "./dinners/peanut-noodles.json";
import pestoPeaPasta from "./dinners/pesto-pea-pasta.json";
import pestoSalmonCouscous from "./dinners/pesto-salmon-couscous.json";
import prawnTacos from "./dinners/prawn-tacos.json";
import redLentilDal from "./dinners/red-lentil-dal.json";
import sausageAndMash from "./dinners/sausage-and-mash.json";
import sausageBeanPan from "./dinners/sausage-bean-pan.json";
import shakshuka from "./dinners/shakshuka.json";
import smokyChickenWraps from "./dinners/smoky-chicken-wraps.json";
import spaghettiCarbonara from "./dinners/spaghetti-carbonara.json";
import thaiGreenCurry from "./dinners/thai-green-curry.json";
import tomatoBasilPasta from "./dinners/tomato-basil-pasta.json";
import tunaRiceBowl from "./dinners/tuna-rice-bowl.json";
import equipment from "./equipment.json";
import ingredients from "./ingredients.json";
import type { Catalog, Dinner, Equipment, Ingredient } from "./types";

function indexById<Entry extends { id: string }>(entries: Entry[]): ReadonlyMap<string, Entry> {
  return new Map(entries.map((entry) => [entry.id, entry]));
}

/** JSON imports widen string literals to `string`, so the tests validate the asserted unions. */
export const CATALOG: Catalog = {
  dinners: [
    baconPeaGnocchi,
    beansOnToast,
    blackBeanQuesadillas,
    chickenPepperTrayBake,
    chickpeaSpinachCurry,
    dumplingSoup,
    eggFriedRice,
    fishFingerSandwich,
    greekChickpeaSalad,
    halloumiCouscous,
    hamEggFold,
    hamMushroomPizza,
    honeySoyChickenNoodles,
    jacketPotato,
    macAndCheese,
    misoSalmon,
    mushroomRisotto,
    peanutNoodles,
    pestoPeaPasta,
    pestoSalmonCouscous,
    prawnTacos,
    redLentilDal,
    sausageAndMash,
    sausageBeanPan,
    shakshuka,
    smokyChickenWraps,
    spaghettiCarbonara,
    thaiGreenCurry,
    tomatoBasilPasta,
    tunaRiceBowl,
  ] as Dinner[],
  ingredientsById: indexById(ingredients as Ingredient[]),
  equipmentById: indexById<Equipment>(equipment),
};
